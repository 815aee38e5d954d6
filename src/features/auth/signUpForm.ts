import { signUpInput } from '@/core/accounts';
import { phoneInput } from '@/core/typed';
import { phoneRegion } from '@/device/region';

export const signUpForm = signUpInput.extend({ phone: phoneInput(phoneRegion()) });
