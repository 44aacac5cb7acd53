import { act, fireEvent, screen } from '@testing-library/react-native';

export function findExportImages(): ReturnType<typeof screen.findAllByTestId> {
  return screen.findAllByTestId('collage-export-image', { includeHiddenElements: true });
}

/** Jest loads no images, so a capture waits until this reports each one as drawn. */
export async function displayExportImages(): Promise<void> {
  const images = await findExportImages();
  await act(async () => images.forEach((image) => fireEvent(image, 'display')));
}
