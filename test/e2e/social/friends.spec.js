import {
  expectBalance,
  getButton,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../helpers/app';
import { expect, test } from '../helpers/fixtures';
import { saveVisit, selectStoolType } from '../helpers/visits';

const INVITE_CODE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

const openFriendsAs = async (page, displayName) => {
  await openTab(page, 'Friends');
  await pressButton(page, /^Change your name/);
  await page.getByLabel('Display name').fill(displayName);
  await pressButton(page, 'Save name');
  await getButton(page, `Change your name, ${displayName}`).waitFor();
};

const enterCode = async (page, inviteCode) => {
  await page.getByLabel('Enter a friend’s code').fill(inviteCode);
  await pressButton(page, 'Add friend');
};

test('Acceptance check 10: two devices become friends, and a gift of 5 rolls arrives', async ({
  browser,
  page: pageA,
}) => {
  test.slow();
  const pageB = await browser.newPage();
  await openApp(pageA);
  await openApp(pageB);
  await pressButton(pageB, 'Log without timer');
  await selectStoolType(pageB, 4);
  await saveVisit(pageB);
  await openFriendsAs(pageA, 'Device A');
  await openFriendsAs(pageB, 'Device B');

  await enterCode(
    pageB,
    await pageA.getByText(INVITE_CODE_PATTERN).innerText(),
  );
  await pressButton(pageB, 'Send rolls to Device A');
  await pressButton(pageB, 'Send 5 rolls');
  await expectBalance(pageB, 5);

  // Device A is left alone, so its own polling has to find both.
  await expect(getButton(pageA, 'Send rolls to Device B')).toBeVisible({
    timeout: 45_000,
  });
  await expect(
    pageA.getByRole('img', { name: '5 rolls', exact: true }),
  ).toBeVisible({
    timeout: 45_000,
  });
  await restartApp(pageA);
  await expectBalance(pageA, 5);
  await pageB.close();
});

test('a note that is written offline is posted on reconnect', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Friends');
  await enterCode(
    page,
    await page.evaluate(() =>
      window.twoply.platform.demoFriend.getInviteCode(),
    ),
  );
  await pressButton(page, 'Visit wall of Demo friend');
  await page.getByText('Nothing pinned yet').waitFor();

  await page.context().setOffline(true);
  await pressButton(page, 'Post a note');
  await page.getByLabel('Your note').fill('Written offline');
  await pressButton(page, 'Pin to wall');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Waiting to send')).toBeHidden();
  await expect(
    page.getByText('Written offline', { exact: true }),
  ).toBeVisible();
});

test('a note from the demo friend can be read and reported', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Friends');
  await page.getByText(INVITE_CODE_PATTERN).waitFor();
  await openTab(page, 'Bathroom');
  await page.evaluate(() => window.twoply.platform.demoFriend.sendNote('Hi'));

  await pressButton(page, 'Your wall, 1 unread note');
  await pressButton(page, 'New note from Demo friend: Hi');
  await pressButton(page, 'Report note');
  await pressButton(page, 'Report');

  await expect(page.getByText('No notes yet')).toBeVisible();
});
