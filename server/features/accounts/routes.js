import { z } from 'zod';
import { DONE, done, listOf } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import * as schemas from '#rules/accounts/schemas.js';
import { pageQuery } from '#rules/fields.js';
import { approveLicence, listLicenceQueue, rejectLicence, submitLicence } from './licences.js';
import { changePassword, issueResetCode, mailResetCode, resetPassword } from './password-changes.js';
import { listOpenAccounts, listPractising, readAccount } from './providers.js';
import { changeProfile, createReviewer, setReviewerFlag, signUp } from './registration.js';
import {
  accountReply,
  colleagueReply,
  credentialsReply,
  providerReply,
  queuedLicenceReply,
  resetCodeReply,
} from './replies.js';
import { renewSignIn, signIn, signOut } from './sign-ins.js';

const door = { access: 'public', rateShare: 0.1 };
const directory = { query: pageQuery, reply: listOf(colleagueReply) };

const signInRoutes = [
  post(
    '/auth/register',
    { ...door, summary: 'Sign up, pending review', body: schemas.signUpRequest, reply: credentialsReply },
    (context, { body }) => signUp(context, body),
  ),
  post(
    '/auth/login',
    { ...door, summary: 'Sign in', body: schemas.signInRequest, reply: credentialsReply },
    (context, { body }) => signIn(context, body),
  ),
  post(
    '/auth/refresh',
    {
      access: 'public',
      summary: 'Trade a refresh token for new tokens',
      body: schemas.refreshRequest,
      reply: credentialsReply,
    },
    (context, { body }) => renewSignIn(context, body),
  ),
  post(
    '/auth/logout',
    { access: 'public', summary: 'End this sign-in', body: schemas.refreshRequest.partial(), reply: done },
    (context, { body }) => signOut(context, body).then(() => DONE),
  ),
  post(
    '/auth/reset',
    {
      ...door,
      rateShare: 0.02,
      summary: 'Mail a reset code, if the account exists',
      body: schemas.resetRequest,
      reply: done,
    },
    (context, { body }) => mailResetCode(context, body.email).then(() => DONE),
  ),
  post(
    '/auth/reset/confirm',
    {
      ...door,
      summary: 'Set a new password with a reset code',
      body: schemas.resetConfirmation,
      reply: done,
    },
    (context, { body }) => resetPassword(context, body).then(() => DONE),
  ),
];

const ownAccountRoutes = [
  get('/me', { access: 'account', summary: 'The signed-in provider', reply: accountReply }, context =>
    readAccount(context, context.provider.id),
  ),
  post(
    '/me',
    {
      access: 'account',
      summary: 'Change language or time zone',
      body: schemas.profileRequest,
      reply: accountReply,
    },
    (context, { body }) => changeProfile(context, body),
  ),
  post(
    '/me/licence',
    {
      access: 'account',
      summary: 'Resubmit or renew the licence',
      body: schemas.licenceRequest,
      reply: accountReply,
    },
    (context, { body }) => submitLicence(context, context.provider.id, body),
  ),
  post(
    '/me/password',
    { access: 'account', summary: 'Change the password', body: schemas.passwordChange, reply: done },
    (context, { body }) => changePassword(context, body).then(() => DONE),
  ),
];

const directoryRoutes = [
  get(
    '/providers',
    { access: ['practice', 'reviewer'], summary: 'The team directory', ...directory },
    (context, { query }) => listPractising(context, query),
  ),
  get(
    '/patient-service/providers',
    { access: 'patient_service', summary: 'Providers who can be booked', ...directory },
    (context, { query }) => listPractising(context, query),
  ),
];

const reviewRoutes = [
  get(
    '/review/licences',
    {
      access: 'reviewer',
      summary: 'Licences that wait for review',
      query: pageQuery,
      reply: listOf(queuedLicenceReply),
    },
    (context, { query }) => listLicenceQueue(context, query),
  ),
  post(
    '/review/licences/:providerId/approve',
    { access: 'reviewer', summary: 'Approve a licence', body: schemas.approvalRequest, reply: accountReply },
    (context, { params, body }) => approveLicence(context, params.providerId, body),
  ),
  post(
    '/review/licences/:providerId/reject',
    { access: 'reviewer', summary: 'Reject a licence', body: schemas.rejectionRequest, reply: accountReply },
    (context, { params, body }) => rejectLicence(context, params.providerId, body),
  ),
];

const operatorRoutes = [
  post(
    '/operator/reviewers',
    {
      access: 'operator',
      summary: 'Create a staff reviewer',
      body: schemas.reviewerRequest,
      reply: accountReply,
    },
    (context, { body }) => createReviewer(context, body),
  ),
  get(
    '/operator/providers',
    { access: 'operator', summary: 'Every open account', query: pageQuery, reply: listOf(providerReply) },
    (context, { query }) => listOpenAccounts(context, query),
  ),
  post(
    '/operator/providers/:id/reviewer',
    {
      access: 'operator',
      summary: 'Give or take the reviewer flag',
      body: z.object({ is_reviewer: z.boolean() }),
      reply: accountReply,
    },
    (context, { params, body }) => setReviewerFlag(context, params.id, body.is_reviewer),
  ),
  post(
    '/operator/providers/:id/reset-code',
    { access: 'operator', summary: 'Issue a password reset code', reply: resetCodeReply },
    (context, { params }) => issueResetCode(context, params.id),
  ),
];

export const routes = [
  ...signInRoutes,
  ...ownAccountRoutes,
  ...directoryRoutes,
  ...reviewRoutes,
  ...operatorRoutes,
];
