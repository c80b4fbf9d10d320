import { randomBytes } from 'node:crypto';
import { operator } from '#platform/operator-client.js';
import { StartError } from '#platform/start-error.js';

const SHOWN = ['full_name', 'email', 'specialty', 'status', 'licence_expiry', 'is_reviewer'];

async function postToAccount(email, action, body) {
  const accounts = await operator.list('/providers');
  const account = accounts.find(candidate => candidate.email === email.trim().toLowerCase());
  if (!account) throw new StartError(`No account has the email ${email}.`);
  return operator.post(`/providers/${account.id}/${action}`, body);
}

const setFlag = isReviewer => async email => {
  const account = await postToAccount(email, 'reviewer', { is_reviewer: isReviewer });
  console.log(`${account.email} is ${isReviewer ? 'now' : 'no longer'} a reviewer.`);
};

export function addAccountCommands(program) {
  const reviewers = program.command('reviewers').description('manage who reviews licences and bank accounts');
  reviewers
    .command('add <email> <name>')
    .description('create a staff reviewer, and print their first password')
    .action(async (email, name) => {
      const password = randomBytes(12).toString('base64url');
      await operator.post('/reviewers', { email, full_name: name, password });
      console.log(`Created ${email} with the password ${password}`);
    });
  reviewers.command('grant <email>').description('give a provider the reviewer flag').action(setFlag(true));
  reviewers.command('revoke <email>').description('take the reviewer flag away').action(setFlag(false));

  const providers = program.command('providers').description('look after accounts');
  providers
    .command('list')
    .description('list every open account')
    .action(async () => console.table(await operator.list('/providers'), SHOWN));
  providers
    .command('reset-code <email>')
    .description('issue a password reset code, where there is no SMTP server')
    .action(async email => {
      const issued = await postToAccount(email, 'reset-code');
      console.log(`${issued.code} (valid until ${issued.expires_at})`);
    });
}
