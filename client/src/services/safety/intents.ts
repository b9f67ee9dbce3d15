import { NewReport, Verdict } from '@tds/contract';
import { z } from 'zod';
import { i18next } from '@/locales';
import { driverSubject, OfDriver } from '../friends/intents';
import { defineIntent } from '../intents/intent';
import type { Core } from '../session/core';
import { withoutDriver } from './amendments';

const { t } = i18next;
const RULINGS = { dismiss: 'dismissReport', remove: 'removeReported', suspend: 'suspendReported' } as const;

const OfClosedChat = z.object({ id: z.string() });
const closedChatSubject = ({ id }: { id: string }): string => `closed:${id}`;

const refreshQueue = ({ queries }: Core): void => queries.refresh('reportedTargets', 'suspensions');

export const safetyIntents = {
  block: defineIntent({
    input: OfDriver,
    subject: driverSubject,
    protects: true,
    send: (api, { driver }) => api.block({ body: { userId: driver.id } }),
    apply({ replica, queries }, answer, { driver }) {
      replica.amend((held) => ({ ...withoutDriver(driver.id)(held), ...answer }));
      queries.refresh('nearby', 'getPerson', 'friends', 'conversations', 'findActivities', 'getActivity');
    },
    name: ({ driver }) => t('intents.names.block', { name: driver.displayName }),
    news: ({ driver }) => t('safety.block.done', { name: driver.displayName }),
  }),
  unblock: defineIntent({
    input: OfDriver,
    subject: driverSubject,
    protects: false,
    send: (api, { driver }) => api.unblock({ params: { userId: driver.id } }),
    name: ({ driver }) => t('intents.names.unblock', { name: driver.displayName }),
  }),
  /** With its author as `driver`, it goes ahead of a block of them, which would hide what is reported. */
  report: defineIntent({
    input: OfDriver.partial().extend({ report: NewReport }),
    subject: ({ driver, report }) => (driver ? driverSubject({ driver }) : `report:${report.targetId}`),
    protects: true,
    send: (api, { report }) => api.report({ body: report }),
    name: () => t('safety.report.send'),
    news: () => t('safety.report.sent'),
  }),
  reportClosedChat: defineIntent({
    input: OfClosedChat.extend({ reason: z.string() }),
    subject: closedChatSubject,
    protects: true,
    send: (api, { id, reason }) => api.reportClosedChat({ params: { id }, body: { reason } }),
    name: () => t('safety.report.send'),
    news: () => t('safety.report.sent'),
  }),
  blockClosedChat: defineIntent({
    input: OfClosedChat,
    subject: closedChatSubject,
    protects: true,
    send: (api, { id }) => api.blockClosedChat({ params: { id } }),
    name: () => t('safety.closed.block'),
    news: () => t('safety.closed.blocked'),
  }),
  ruleOnReport: defineIntent({
    input: z.object({ id: z.string(), verdict: Verdict, others: z.array(z.string()).optional() }),
    subject: ({ id }) => `ruling:${id}`,
    protects: false,
    send: (api, { id, verdict, others }) => api[RULINGS[verdict]]({ params: { id }, body: { others } }),
    apply: refreshQueue,
    name: ({ verdict }) => t(`safety.moderation.${verdict}`),
  }),
  liftSuspension: defineIntent({
    input: OfDriver,
    subject: driverSubject,
    protects: false,
    send: (api, { driver }) => api.liftSuspension({ params: { userId: driver.id } }),
    apply: refreshQueue,
    name: () => t('safety.moderation.lift'),
  }),
};
