import type { ParseKeys } from 'i18next';
import type { Problem } from '@/core/problems';
import { capitalize } from '@/core/text';
import { i18n } from './i18n';

/** A problem as a sentence in the app's language. Its `field` is a label in that language. */
export const problemText = ({ code, field = '', limit = 0 }: Problem): string =>
  i18n.t(`problems.${code}`, { field, limit });

/** The same under the field itself, where a leading "Label: " would only repeat its label. */
export const fieldErrorText = (problem: Problem): string =>
  capitalize(problemText(problem).replace(`${problem.field}: `, ''));

/** The fields that people fill in, by their names in records and requests. */
const LABELS: Partial<Record<string, ParseKeys>> = {
  name: 'auth.name',
  email: 'auth.email',
  password: 'auth.password',
  newPassword: 'auth.newPassword',
  phone: 'auth.phone',
  farmName: 'farm.name',
  crop: 'farm.crop',
  hectares: 'farm.hectares',
  contactName: 'farm.contactName',
  contactPhone: 'farm.contactPhone',
  notes: 'places.notes',
  scheduledFor: 'route.date',
  status: 'report.status',
  transcript: 'review.transcript',
  diagnosis: 'review.sections.diagnosis',
  recommendations: 'review.sections.recommendations',
  product: 'review.fields.product',
  quantity: 'review.fields.quantity',
  unit: 'review.fields.unit',
  title: 'tasks.title',
  dueDate: 'tasks.dueDate',
  reason: 'tasks.reason',
  note: 'photos.note',
  file: 'photos.photo',
};

/** A problem from the server or the database, whose `field` is a name that no reader knows. */
export const refusalText = (problem: Problem): string =>
  problemText({ ...problem, field: i18n.t(LABELS[problem.field ?? ''] ?? 'common.entry') });
