import type { Bounds } from './measure-screen';

interface ContrastInput {
  /** Base64 PNG of the screen. */
  screenImage: string;
  /** Base64 PNG of the same screen with transparent text. */
  backgroundImage: string;
  textBounds: Bounds[];
}

/**
 * Returns the WCAG contrast ratio in each of `textBounds`: the highest ratio between a pixel of
 * `screenImage` and the same pixel of `backgroundImage`, which occurs inside a glyph's stroke.
 * It runs in the page, so it is self-contained.
 */
export async function measureContrast({
  screenImage,
  backgroundImage,
  textBounds,
}: ContrastInput): Promise<number[]> {
  async function decodeImage(base64Image: string): Promise<OffscreenCanvasRenderingContext2D> {
    const image = new Image();
    image.src = `data:image/png;base64,${base64Image}`;
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.drawImage(image, 0, 0);
    return context;
  }

  function linearizeChannel(channel = 0): number {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }

  function readLuminances(
    context: OffscreenCanvasRenderingContext2D,
    { x, y, width, height }: Bounds,
  ): number[] {
    const scale = devicePixelRatio;
    const { data } = context.getImageData(
      x * scale,
      y * scale,
      Math.max(1, width * scale),
      Math.max(1, height * scale),
    );
    return Array.from(
      { length: data.length / 4 },
      (_, index) =>
        0.2126 * linearizeChannel(data[4 * index]) +
        0.7152 * linearizeChannel(data[4 * index + 1]) +
        0.0722 * linearizeChannel(data[4 * index + 2]),
    );
  }

  function getContrastRatio(first: number, second: number): number {
    return (Math.max(first, second) + 0.05) / (Math.min(first, second) + 0.05);
  }

  const screenContext = await decodeImage(screenImage);
  const backgroundContext = await decodeImage(backgroundImage);
  return textBounds.map(bounds => {
    const backgroundLuminances = readLuminances(backgroundContext, bounds);
    return readLuminances(screenContext, bounds)
      .map((luminance, index) => getContrastRatio(luminance, backgroundLuminances[index]!))
      .reduce((maxRatio, ratio) => Math.max(maxRatio, ratio));
  });
}
