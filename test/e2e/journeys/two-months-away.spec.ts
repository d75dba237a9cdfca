import { addingWith } from '../add';
import { expect, test } from '../app';

test.use({ locale: 'zh-CN', timezoneId: 'Asia/Shanghai', reducedMotion: 'reduce' });

const add = addingWith('添加', '保存');

test('someone sets up a home in Chinese, and catches up after two months away', async ({ app, page }) => {
  const figure = (name) => expect(app.role('group', name)).toBeVisible();
  await app.open();
  await add(
    app,
    ['物品', '库存'],
    { 名称: '牛奶', 数量: '２', 单位: '盒', 最低库存: '1', 价格: '12.5元' },
    async () => {
      await app.press('到期日: 无');
      await app.press('1周后');
      await app.press('更多');
      await app.role('switch', '收藏').click();
    },
  );
  await add(app, ['记录', '家务'], { 标题: '倒垃圾' });
  await add(app, ['家务'], { 标题: '洗滤网' }, '每月');
  await add(app, ['财务'], { 金额: '35。5', 备注: '午饭' });
  await add(app, ['账单'], { 平时金额: '3,200', 每月几号: '31' }, '房租');
  await app.goTo('首页');
  await app.press('提醒我');
  await expect(app.toast).toContainText('左右提醒');

  await app.moveClockTo('2027-03-12T08:00');
  await app.reload();
  await figure('本月待付账单 ¥3,200.00');
  await app.press('2 笔账单待确认');
  await figure('待付合计（含往月） ¥9,600.00');
  await app.press('全部确认');
  await figure('本月待付 ¥3,200.00');

  await app.goTo('首页');
  await app.press('已过期 1');
  await expect(app.screen).toContainText(/牛奶.*已过期.*收藏/s);
  await app.press('丢弃');
  await app.sheet.getByRole('button', { name: '丢弃' }).click();
  await app.choose('不足');
  await app.press('全部加入清单');

  await app.goTo('首页');
  await expect(app.screen.getByRole('checkbox')).toHaveCount(2);
  await expect(app.button('洗滤网 原定3月8日')).toBeVisible();
  for (const chore of ['洗滤网', '倒垃圾']) await app.role('checkbox', chore).click();
  await app.press(/^今日家务/);
  await expect(app.screen).toContainText('全部完成');

  await app.goTo('财务', '统计');
  await app.press('上个月');
  await figure('合计 ¥3,200.00');
  await app.press('上个月');
  await figure('合计 ¥3,235.50');

  await app.goTo('首页');
  await expect(app.button('待买 1')).toBeVisible();
  await expect(app.role('heading', '需要留意')).toBeHidden();
  await expect(app.button('立即备份')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.controls.plannedReminders()[0]?.body))
    .toBe('1 件库存不足');
});
