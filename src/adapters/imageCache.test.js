import { Image } from 'expo-image';

import { imageCache } from './imageCache';

test('clears the memory cache and the disk cache', async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await imageCache.clear();

  expect(clearMemoryCache).toHaveBeenCalled();
  expect(clearDiskCache).toHaveBeenCalled();
});
