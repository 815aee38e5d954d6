import { z } from 'zod';
import { LIMITS } from '@/core/limits';
import { SCHEMAS } from '@/core/records/entities';
import * as field from '@/core/records/fields';
import { numberInput, phoneInput } from '@/core/typed';
import { phoneRegion } from '@/device/region';

/** A `FarmField` that must be filled. */
export const chosenFarm = field.requiredText(LIMITS.name);

export const typedHectares = numberInput(field.hectares.nullable());

const stored = SCHEMAS.farm.shape;

export const farmForm = z.object({
  name: stored.name,
  crop: stored.crop.unwrap(),
  hectares: typedHectares,
  lat: stored.lat.unwrap(),
  lng: stored.lng.unwrap(),
  contactName: stored.contactName.unwrap(),
  contactPhone: phoneInput(phoneRegion()),
});

export type TypedFarm = z.input<typeof farmForm>;
export type FarmDetails = z.output<typeof farmForm>;
