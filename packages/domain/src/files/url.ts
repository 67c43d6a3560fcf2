const PREFIX = '/api/files/';

export const fileUrlOf = (fileId: string): string => PREFIX + fileId;
export const fileIdOf = (url: string): string => url.slice(PREFIX.length);
