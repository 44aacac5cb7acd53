import sharp from 'sharp';

/** A 60 × 80 JPEG of a colored rectangle on white. The fake analyzer finds garments in it. */
export function createPhoto(color = '#26355D'): Promise<Buffer> {
  return sharp({ create: { width: 40, height: 60, channels: 3, background: color } })
    .extend({ top: 10, bottom: 10, left: 10, right: 10, background: 'white' })
    .jpeg()
    .toBuffer();
}

/** A single-color JPEG. The fake analyzer finds nothing in it. */
export function createBlankPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 60, height: 80, channels: 3, background: '#DDDAD3' } })
    .jpeg()
    .toBuffer();
}
