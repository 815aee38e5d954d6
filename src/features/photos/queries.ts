import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalList, useLocalQuery, type LocalList } from '@/hooks/useLocalQuery';
import { readPhoto, readPhotos, type Album, type ListedPhoto, type PhotoDetail } from './reads';

export const usePhotos = (album: Album): LocalList<ListedPhoto> =>
  useLocalList({
    key: ['photos', album],
    tables: ['photo', 'photoUpload'],
    read: (db, limit) => readPhotos(db, album, limit),
  });

export const usePhoto = (id: string): UseQueryResult<PhotoDetail | null> =>
  useLocalQuery({
    key: ['photo', id],
    tables: ['photo', 'photoUpload', 'user'],
    read: (db) => readPhoto(db, id),
  });
