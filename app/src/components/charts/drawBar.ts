interface BarBounds {
  left: number;
  bottom: number;
  width: number;
  height: number;
}

const MAX_CORNER_RADIUS = 2.5;

/** Returns the SVG path of a bar with rounded top corners; empty without a height. */
export const drawBar = ({ left, bottom, width, height }: BarBounds): string => {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2, height);
  return height > 0
    ? `M${left} ${bottom}v${radius - height}q0 ${-radius} ${radius} ${-radius}` +
        `h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${bottom}Z`
    : '';
};
