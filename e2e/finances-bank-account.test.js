import { test } from 'node:test';
import { moneyRefusals } from '#rules/money/refusals.js';
import { clinicForTests, SAMPLE_PDF } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';
import { openFinances, pictures } from './support/finances.js';

const clinic = clinicForTests();

for (const language of LANGUAGES) {
  test(`a bank account is checked as it is typed, rejected, corrected and verified (${language})`, async () => {
    const name = { en: 'Huda Nasser', ar: 'هدى ناصر' }[language];
    const provider = await clinic.provider({ full_name: name, language });
    const desk = await openApp(clinic, { language, as: await clinic.createReviewer() });
    const app = await openFinances(clinic, provider);
    await desk.see(app.f('review.none'));
    async function send(holder) {
      await app.fill(app.f('bank.holder'), holder);
      await app.fill(app.f('bank.iban'), 'sa03 8000 0000 6080 1016 ٧٥١٩');
      await app.see(app.f('bank.ibanValid'));
      await app.fill(app.f('bank.password'), provider.password);
      await app.tap(app.f('bank.send'));
      await app.see(app.f('bank.status.pending'));
      await app.see('SA•• •••• 7519');
    }

    await app.tapText(app.f('bank.add'));
    await app.fill(app.f('bank.iban'), 'SA03 8000 0000 6080 1016 7518');
    await app.see(moneyRefusals.iban_invalid().textIn(language));
    await app.picture('bank-account');
    await send('Someone Else');
    await desk.tapText(name);
    await desk.tap(app.f('review.reject'));
    await desk.fill(app.f('review.reason'), 'The holder is someone else');
    await desk.tap(app.f('review.confirmReject'));
    await app.see('The holder is someone else');
    await app.picture('bank-account-rejected');

    await app.tap(app.f('bank.change'));
    await app.attach(Buffer.from(SAMPLE_PDF));
    await app.see('licence.pdf');
    await send(name);
    await desk.tapText(name);
    await desk.see('SA03 8000 0000 6080 1016 7519');
    await desk.see(app.f('bank.letter'));
    await pictures(desk, 'bank-account-review');
    await desk.tap(app.f('review.approve'));
    await desk.see(app.f('review.none'));
    await app.see(app.f('bank.status.verified'));
    await Promise.all([app.close(), desk.close()]);
  });
}
