import {expect as baseExpect} from '@playwright/test';
import {previewUrl} from '../../../dev/addresses';
import {latestCode} from '../../support/platform';

// The benchmark uses this class too, outside Playwright's configuration.
const expect = baseExpect.configure({timeout: 30_000});

export const maizeReadings = {
  Moisture: '12.5',
  'Foreign matter': '0.4',
  'Broken/damaged': '2',
  Aflatoxin: '4',
};

/** The app in a browser page, used as an inspector would use it. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  control(role, name) {
    return this.page.getByRole(role, {name, exact: typeof name === 'string'});
  }

  button(name) {
    return this.control('button', name);
  }

  field(name) {
    return this.control('textbox', name);
  }

  /** Text on the screen in front. Those behind it are hidden from screen readers. */
  text(words) {
    const inFront = this.page.locator(':not([aria-hidden=true] *)');
    return this.page.getByText(words).and(inFront).filter({visible: true});
  }

  card(job) {
    return this.page.getByRole('button').filter({hasText: job.lotRef});
  }

  tap(name) {
    return this.button(name).last().click();
  }

  choose(name) {
    return this.control('radio', name)
      .or(this.control('checkbox', name))
      .click();
  }

  goTo(tab) {
    return this.control('tab', new RegExp(`^${tab}`)).click();
  }

  async type(values) {
    for (const [name, text] of Object.entries(values)) {
      await this.field(name).fill(text);
    }
  }

  async sees(...texts) {
    for (const words of texts) {
      await expect(this.text(words).first()).toBeVisible();
    }
  }

  seesNo(words) {
    return expect(this.text(words)).toHaveCount(0);
  }

  seesStatus(label, options) {
    return expect(
      this.page.getByRole('status').getByText(label, {exact: true}),
    ).toBeVisible(options);
  }

  launch() {
    return this.page.goto(`${previewUrl}/app/`);
  }

  /** Does what the development panel's controls do. */
  setWorld(change) {
    return this.page.evaluate(changed => {
      const world = {
        ...JSON.parse(localStorage.getItem('lotseal-world')),
        ...changed,
      };
      localStorage.setItem('lotseal-world', JSON.stringify(world));
      window.dispatchEvent(new Event('storage'));
    }, change);
  }

  async enterCode(inspector) {
    await this.type({'E-mail': inspector.email});
    await this.tap('Send code');
    await this.typeCode(inspector);
  }

  async typeCode(inspector) {
    await this.sees('Check your e-mail');
    await this.type({'6-digit code': await latestCode(inspector)});
  }

  async signIn(inspector) {
    await this.launch();
    await this.enterCode(inspector);
    await this.tap('Continue');
    await this.sees('Synced just now');
  }

  async signOut() {
    await this.goTo('Profile');
    await this.tap('Sign out');
    await this.sees('Sign out?');
    await this.tap('Sign out');
  }

  async start(job) {
    await this.card(job).click();
    await this.tap('Start inspection');
    await expect(this.field('Counted bags')).toBeVisible();
  }

  count(bags = '200', kg = '50') {
    return this.type({'Counted bags': bags, 'Average bag weight': kg});
  }

  async fillMaize(bags) {
    await this.count(bags);
    await this.goTo('Quality');
    await this.type(maizeReadings);
    await this.choose('Grade 1');
  }

  /** 0.8% foreign matter, and 5.1% damaged of which 3.1% is broken: Grade 2. */
  weighOutMaize() {
    return this.type({
      'Sample weight': '200',
      'Foreign matter, grams': '1.6',
      'Inorganic matter, grams': '0.4',
      'Broken, grams': '6,2',
      'Insect damaged, grams': '1',
      'Rotten, diseased, discoloured, grams': '3',
      'Immature, shrivelled, grams': '0',
    });
  }

  /** An outturn of 49.47 lb. */
  sortCashew() {
    return this.type({
      'Sample weight': '1,000',
      'Nuts in the sample': '185',
      'Good kernels': '270',
      'Spotted and immature kernels': '21',
      'Defective nuts, with shell': '95',
    });
  }

  async takePhotos(count) {
    await this.goTo('Photos');
    await this.tap('Open camera');
    for (let taken = 1; taken <= count; taken++) {
      await this.tap('Take photo');
      await this.sees(`${taken} of 10 photos`);
    }
    await this.tap('Done');
  }

  async declareAndSubmit() {
    await this.choose(/^I declare/);
    await this.tap('Submit');
    await this.sees('Submission status');
  }

  async submit() {
    await this.tap('Review');
    await this.declareAndSubmit();
  }

  async inspect(job, bags) {
    await this.start(job);
    await this.fillMaize(bags);
    await this.submit();
  }

  async leaveForm() {
    await this.tap('Back');
    await this.sees('Job detail');
    await this.tap('Back');
  }
}
