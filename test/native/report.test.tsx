import { act, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { signOut } from '@/auth/session';
import { mondayOf, toDay } from '@/core/days';
import { docxParagraphs } from '@/test/support/documents';
import { addDictation, sortNow } from '@/features/dictation/actions';
import { planVisit } from '@/features/visits/actions';
import { launchApp, phone, setSignal, tap, world } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
// Jest cannot run `import()`.
jest.mock('@/features/report/loadWord', () => ({
  loadWord: async () => require('@/features/report/word'),
}));

const monday = mondayOf(toDay(new Date()));

async function openReport(diagnosis: string) {
  const { adviser, farm } = await world.pair();
  await adviser.act(async (action) => {
    const { id } = await world.recordVisit(action, {
      farmId: farm.id,
      words: 'buy 2 liters fungicide',
    });
    await action.update('visit', id, { diagnosis });
    const unconfirmed = await planVisit(action, { farmId: farm.id, scheduledFor: monday });
    await addDictation(action, unconfirmed.id, 'maybe nematodes', 'en');
    await sortNow(action, unconfirmed.id);
  });
  await launchApp('/report', adviser);
  setSignal(false);
}

async function sharedFile(kind: string, button = 'Export') {
  jest.mocked(shareAsync).mockClear();
  await tap(kind, 'radio');
  await tap(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0]!;
  const path = fileURLToPath(uri);
  return {
    path,
    name: basename(path),
    type: options?.mimeType,
    bytes: new Uint8Array(readFileSync(path)),
  };
}

test("Acceptance check 10: the share sheet opens with a DOCX of the week's visits", async () => {
  await openReport('Leaf\u0007rust 🌱\u000bon\uffffplot 2');
  const { name, type, bytes } = await sharedFile('Word (DOCX)');

  expect(name).toBe(`Weekly Report ${monday} Ana Ruiz.docx`);
  expect(type).toContain('wordprocessingml');
  const paragraphs = await docxParagraphs(bytes);
  expect(paragraphs).toEqual(
    expect.arrayContaining(['Hill Farm', 'Done', 'Scheduled', 'Fungicide', '2 liters']),
  );
  // Word refuses a file that holds a control character.
  expect(paragraphs).toContain('Leaf rust 🌱\non plot 2');
  expect(paragraphs.join()).not.toMatch(/nematodes/);
});

test("the PDF is in the app's language, on the region's paper, under a good name", async () => {
  phone.locale = { languageCode: 'es', regionCode: 'AR', languageTag: 'es-AR' };
  jest.mocked(printToFileAsync).mockImplementation(async ({ html = '' } = {}) => {
    writeFileSync(`${phone.disk}/printed.pdf`, html);
    return { uri: pathToFileURL(`${phone.disk}/printed.pdf`).href, numberOfPages: 1 };
  });
  await openReport('Roya');
  const { name, type, bytes } = await sharedFile('PDF', 'Exportar');

  expect([name, type]).toEqual([`Informe semanal ${monday} Ana Ruiz.pdf`, 'application/pdf']);
  expect(Buffer.from(bytes).toString()).toMatch(/Diagnóstico.*Roya.*2 litros/s);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('an exported report leaves the phone with its account', async () => {
  await openReport('Leaf rust');
  const { path } = await sharedFile('Word (DOCX)');
  await act(signOut);
  expect(existsSync(path)).toBe(false);
});
