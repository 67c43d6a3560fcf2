const noProps = () => ({});

/** Gives the props for each row of a recycling list. A phone needs none, as it reads rows by their place on screen. */
export const useRowOrder = (): ((index: number) => object) => noProps;
