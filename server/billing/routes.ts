import { z } from 'zod';
import { PLAN_IDS } from '@/core/access';
import { account, redeemInput } from '@/core/accounts';
import { limitGuesses } from '@/server/accounts/throttle';
import type { Routes } from '@/server/http/routes';
import { purchase, redeem } from './premium';

const purchaseInput = z.object({ planId: z.enum(PLAN_IDS) });

export const billingRoutes: Routes = async (app, services) => {
  const response = { 200: account };

  app.post(
    '/billing/purchase',
    { schema: { summary: "Add a plan's months of premium", body: purchaseInput, response } },
    ({ caller, body }) => purchase(services, caller.id, body.planId),
  );

  app.post(
    '/codes/redeem',
    { schema: { summary: "Add a gift code's days of premium", body: redeemInput, response } },
    ({ caller, body }) =>
      limitGuesses(services, ['redeem', caller.id], () => redeem(services, caller.id, body.code)),
  );
};
