import { z } from 'zod';
import { name } from '@/core/records/fields';
import { phoneInput } from '@/core/typed';
import { phoneRegion } from '@/device/region';

export const profileForm = z.object({ name, phone: phoneInput(phoneRegion()) });
