export function CropScreen(): null {
  return null;
}
