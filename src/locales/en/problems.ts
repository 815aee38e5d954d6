// The server answers with the same sentences.
export { PROBLEMS as problems } from '@/core/problems';
