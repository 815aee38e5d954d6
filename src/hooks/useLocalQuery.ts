import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '@/auth/store';
import type { Database, TableName } from '@/db/schema';

type Read<Data> = {
  /** A name, then everything that the result depends on. */
  key: readonly unknown[];
  /** The read runs again whenever one of these changes. */
  tables: readonly TableName[];
  /** Gives null, never undefined, for a record that is not there. */
  read(db: Database): Promise<Data>;
  /** Shows the last result while a new key loads, as in a search. */
  keepPrevious?: boolean;
};

/** Only through `select` does a new key's result reuse the last one's unchanged rows. */
const sharingRows = <Data>(data: Data): Data => data;

/** Every read that a screen makes. It goes to SQLite, and stays up to date. */
export function useLocalQuery<Data>({
  key,
  tables,
  read,
  keepPrevious,
}: Read<Data>): UseQueryResult<Data> {
  const { logbook } = useSession();
  return useQuery({
    queryKey: key,
    queryFn: () => read(logbook.db),
    meta: { tables },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    select: keepPrevious ? sharingRows : undefined,
  });
}

const PAGE = 40;

export type LocalList<Item> = Pick<UseQueryResult<Item[]>, 'data' | 'isError' | 'refetch'> & {
  loadMore(): void;
};

/** A list that can be years long: it reads `limit` rows, and more as the reader scrolls. */
export function useLocalList<Item>({
  key,
  tables,
  read,
}: Pick<Read<Item>, 'key' | 'tables'> & {
  read(db: Database, limit: number): Promise<Item[]>;
}): LocalList<Item> {
  const list = JSON.stringify(key);
  const [grown, setGrown] = useState({ list, limit: PAGE });
  const limit = grown.list === list ? grown.limit : PAGE;
  const { data, isError, refetch } = useLocalQuery({
    key: [...key, limit],
    tables,
    read: (db) => read(db, limit),
    keepPrevious: true,
  });
  function loadMore(): void {
    if (data && data.length >= limit) setGrown({ list, limit: limit * 2 });
  }
  return { data, isError, refetch, loadMore };
}
