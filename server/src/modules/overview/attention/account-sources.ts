import {
  appPaths,
  type AttentionItem,
  describeDeletionDeadline,
  getShopName,
  toSiteDate,
} from '@wirehand/core';
import { type EntityManager, IsNull, Not } from 'typeorm';
import { Contractor } from '../../accounts/contractor.entity.ts';
import { getDisplayName } from '../../accounts/display-name.ts';
import { User } from '../../accounts/user.entity.ts';
import { AdminAlert } from '../../notifications/admin-alert.entity.ts';
import { type AttentionSource, MAX_ITEMS_PER_SOURCE } from './attention-source.ts';

async function listAlerts(manager: EntityManager): Promise<AttentionItem[]> {
  const alerts = await manager.find(AdminAlert, {
    where: { seenAt: IsNull() },
    order: { createdAt: 'DESC' },
    take: MAX_ITEMS_PER_SOURCE,
  });
  return alerts.map(({ id, title, detail, link }) => ({
    topic: 'alert',
    alertId: id,
    title,
    detail,
    link,
  }));
}

async function listDeletionRequests(manager: EntityManager, now: Date): Promise<AttentionItem[]> {
  const users = await manager.find(User, {
    where: { deletionRequestedAt: Not(IsNull()) },
    order: { deletionRequestedAt: 'ASC' },
    take: MAX_ITEMS_PER_SOURCE,
  });
  return users.map((user) => ({
    topic: 'deletion',
    title: `Deletion request from ${getDisplayName(user)}`,
    detail: describeDeletionDeadline(toSiteDate(user.deletionRequestedAt ?? now), toSiteDate(now)),
    link: appPaths.deletionRequest(user.id),
  }));
}

async function listReviews(manager: EntityManager): Promise<AttentionItem[]> {
  const contractors = await manager.find(Contractor, {
    where: [{ status: 'pending_review' }, { renewalFileId: Not(IsNull()) }],
    order: { submittedAt: 'ASC' },
    take: MAX_ITEMS_PER_SOURCE,
  });
  return contractors.map((contractor) => ({
    topic: 'account',
    title: `Review ${getShopName(contractor)}`,
    detail:
      contractor.status === 'pending_review'
        ? 'The application is waiting for approval.'
        : 'A license renewal is waiting for approval.',
    link: appPaths.contractor(contractor.id),
  }));
}

export const ACCOUNT_SOURCES: AttentionSource[] = [listAlerts, listDeletionRequests, listReviews];
