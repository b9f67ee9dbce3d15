import { PlanFields } from '@tds/contract';
import { z } from 'zod';
import { i18next } from '@/locales';
import { defineIntent } from '../intents/intent';

export const planIntents = {
  planRun: defineIntent({
    input: PlanFields,
    subject: () => 'plans',
    protects: false,
    // Parsing rounds the places.
    send: (api, plan) => api.createPlan({ body: PlanFields.parse(plan) }),
    name: () => i18next.t('intents.names.planRun'),
  }),
  deletePlan: defineIntent({
    input: z.object({ id: z.string() }),
    subject: () => 'plans',
    protects: true,
    send: (api, params) => api.deletePlan({ params }),
    name: () => i18next.t('intents.names.deletePlan'),
  }),
};
