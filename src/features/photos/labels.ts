import type { TFunction } from 'i18next';
import type { PhotoTag } from '@/core/records/entities';

export const tagsText = (tags: PhotoTag[], t: TFunction): string =>
  tags.map((tag) => t(`photos.tag.${tag}`)).join(', ');
