import sharp from 'sharp';

/** A picture of one colour, yet to be given a format. */
export const blankPicture = (width = 8, height = 8) =>
  sharp({ create: { width, height, channels: 3, background: 'tan' } });
