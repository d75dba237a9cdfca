import { App, expect, test, watchForFaults } from '../app';

test.use({ locale: 'ja-JP', timezoneId: 'Asia/Tokyo', contextOptions: { reducedMotion: 'reduce' } });

async function enter(app, text) {
  await app.field('1行で追加').click();
  await app.page.keyboard.insertText(text);
  await app.page.keyboard.press('Enter');
}

async function send(app, { withBought = false } = {}) {
  await app.press('共有');
  if (withBought) await app.role('switch', '購入済みも含める').click();
  await app.press('メッセージで送る');
  await app.press('閉じる');
  return app.page.evaluate(() => window.controls.sentMessage());
}

async function buy(app, prices, correct?) {
  for (const name of Object.keys(prices)) await app.role('checkbox', name).click();
  await app.press('買い物を完了');
  for (const [name, price] of Object.entries(prices)) await app.fill({ [`${name}の価格`]: price });
  await correct?.();
  await app.press('保存');
}

test('two Japanese roommates send a list one way and the shopping back', async ({ app: aoi, browser }) => {
  const otherPhone = await browser.newContext();
  const faults = watchForFaults(otherPhone);
  const ren = new App(await otherPhone.newPage());
  await Promise.all([aoi, ren].map((app) => app.open('/items/shopping')));

  for (const line of ['牛乳２本', '豚こま　300ｇ', '納豆×3', 'りんご ふたつ']) await enter(aoi, line);
  await expect(aoi.screen).toContainText('残り4件');
  const list = await send(aoi);
  expect(list).toBe('- りんご 2 つ\n- 牛乳 2 本\n- 納豆 3\n- 豚こま 300 g');

  await test.step('Ren pastes it into the nearest field, buys half and adds rice', async () => {
    await enter(ren, list);
    await expect(ren.field('リストのテキスト')).toHaveValue(list);
    await ren.press('リストに追加');
    await enter(ren, '米5kg');
    await buy(ren, { 牛乳: '２３８円', 豚こま: '498' });
    await expect(ren.toast).toContainText('￥974');
  });

  await test.step('Aoi gets the finished trip with what is left', async () => {
    await aoi.press('貼り付け');
    await aoi.fill({ リストのテキスト: await send(ren, { withBought: true }) });
    await aoi.press('在庫に追加');
    await expect(aoi.toast).toContainText('2件の在庫を更新しました');
    await aoi.press('リストに追加');
    await expect(aoi.screen).toContainText('残り3件');
    await buy(aoi, { 納豆: '98', りんご: '150', 米: '3,980' }, () => aoi.press('5 kgでの価格'));
  });

  await test.step('Ren gets the rest from her emptied list', async () => {
    await ren.press('貼り付け');
    await ren.fill({ リストのテキスト: await send(aoi) });
    await ren.press('在庫に追加');
    await expect(ren.screen).toContainText('買うものはありません');
  });

  for (const [spent, app] of Object.entries({ '￥4,574': aoi, '￥974': ren })) {
    await app.goTo('在庫');
    for (const held of ['牛乳：2 本', '豚こま：300 g', '納豆：3', 'りんご：2 つ', '米：5 kg'])
      await expect(app.button(held)).toBeVisible();
    await app.goTo('ホーム');
    await expect(app.role('group', `今月の支出 ${spent}`)).toBeVisible();
  }
  expect(faults).toEqual([]);
  await otherPhone.close();
});
