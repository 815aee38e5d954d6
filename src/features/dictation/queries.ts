import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Day } from '@/core/days';
import type { Language } from '@/core/languages';
import { readKey } from '@/db/keyed';
import { speechSetup, type SpeechSetup } from '@/device/offlineSpeech';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useFormat } from '@/locales/format';
import { type Notes } from './actions';
import * as reads from './reads';
import { notesKey } from './scratchKeys';

export const useSubject = (id: string, farmId?: string): UseQueryResult<reads.Subject | null> =>
  useLocalQuery({
    key: ['dictationSubject', id, farmId],
    tables: ['visit', 'farm'],
    read: (db) => reads.readSubject(db, id, farmId),
  });

export const useUnsavedWords = (visitId: string): UseQueryResult<string | null> =>
  useLocalQuery({
    key: ['unsavedWords', visitId],
    tables: ['scratch'],
    read: async (db) => (await readKey<Notes>(db, 'scratch', notesKey(visitId)))?.words ?? null,
  });

export const useVisitsOn = (day: Day): reads.DayVisit[] =>
  useLocalQuery({
    key: ['visitsOn', day],
    tables: ['visit', 'farm'],
    read: (db) => reads.readVisitsOn(db, day),
  }).data ?? [];

export const useWaitingVisits = (): reads.WaitingVisit[] =>
  useLocalQuery({
    key: ['waitingVisits'],
    tables: ['visit', 'farm', 'scratch'],
    read: reads.readWaitingVisits,
  }).data ?? [];

export const speechSetupQuery = (
  language: Language,
): { queryKey: string[]; queryFn(): Promise<SpeechSetup> } => ({
  queryKey: ['speechSetup', language],
  queryFn: () => speechSetup(language),
});

/** Asked anew by each screen, and watched while a model is missing: one may be on its way. */
export const useSpeechSetup = (): UseQueryResult<SpeechSetup> =>
  useQuery({
    ...speechSetupQuery(useFormat().language),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.readiness === 'missing' && 15_000,
  });
