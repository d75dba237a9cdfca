import { expect, test } from '../app';

// Only the rows in view exist, so the screen is as tall as the list.
test.use({
  locale: 'de-DE',
  viewport: { width: 390, height: 3400 },
  reducedMotion: 'reduce',
});

/** The family's list as it stands in their chat, each line with the name that it should get. */
// prettier-ignore
const AISLES = {
  'Obst & Gemüse:': {
    Äpfel: '1,5 kg Äpfel', Bananen: '6 Bananen', Tomaten: 'Tomaten 500g', Gurke: '1 Gurke',
    Kartoffeln: '2,5kg Kartoffeln', Zwiebeln: '1 Netz Zwiebeln', Möhren: 'Möhren 1 kg', Paprika: '3 Paprika',
    Petersilie: '1 Bund Petersilie', Zitronen: 'zwei Zitronen',
  },
  'Kühlregal:': {
    'Milch 3,5%': '6 l Milch 3,5%', Eier: '10 Eier', Butter: '2x Butter', Joghurt: '4 Becher Joghurt',
    Gouda: '400 g Gouda', Quark: 'Quark 500 g', Sahne: '2 Becher Sahne', Mozzarella: 'Mozzarella x2',
    Frischkäse: 'Frischkäse', Schinken: '200g Schinken', Hackfleisch: '1/2 kg Hackfleisch',
    Hähnchenbrust: '600 g Hähnchenbrust', Fischstäbchen: '1 Pck. Fischstäbchen', 'TK-Erbsen': 'TK-Erbsen',
  },
  'Sonst noch:': {
    Brot: 'ein Brot', Brötchen: '8 Brötchen', Haferflocken: 'Haferflocken 500 g', Marmelade: '1 Glas Marmelade',
    Nudeln: '3 Packungen Nudeln', Reis: '1 kg Reis', Mehl: 'Mehl', Mais: '2 Dosen Mais',
    Olivenöl: '1 Flasche Olivenöl', Kaffee: 'Kaffee 500g', Tee: 'Tee (Minze)',
    Schokolade: '2 Tafeln Schokolade', Wasser: '1 Kasten Wasser', Apfelsaft: 'Apfelsaft 2 l',
    Cola: '6 x 1,5 l Cola', Klopapier: 'Klopapier', Küchenpapier: '4 Rollen Küchenpapier',
    Spülmittel: 'Spülmittel', Müllbeutel: 'Müllbeutel', Zahnpasta: '2 Tuben Zahnpasta', Windeln: 'Windeln',
  },
};
const NAMES = Object.values(AISLES).flatMap(Object.keys);
const MESSAGE = Object.entries(AISLES)
  .map(([heading, lines]) => [heading, ...Object.values(lines)].join('\n- '))
  .join('\n\n');

async function pasteList(app) {
  await app.press('Ganze Liste einfügen');
  await app.fill({ Listentext: MESSAGE });
  await app.press('Überschriften weglassen');
  await app.press('Auf die Liste');
  await expect(app.screen).toContainText('Noch 45');
}

async function tick(app, names) {
  for (const name of names) {
    await app.role('checkbox', name).click();
    await expect(app.role('checkbox', name)).toBeChecked();
  }
}

test('a German family pastes, buys and prices 45 lines, and shops again a week later', async ({
  app,
  page,
}) => {
  await app.open();
  await app.goTo('Dinge');
  await pasteList(app);
  await expect(app.role('heading', 'Obst und Gemüse')).toBeVisible();
  await tick(app, NAMES);
  await expect(app.screen).toContainText('Alles da');

  await app.press('Einkauf beenden');
  await app.field('Preis für Äpfel').click();
  for (const [position, price] of ['2,49 €', '0,25', '1.99', ',79'].entries()) {
    await expect(app.field(`Preis für ${NAMES[position]}`)).toBeFocused();
    await app.field(`Preis für ${NAMES[position]}`).fill(price);
    await page.keyboard.press('Enter');
  }
  await expect(app.role('group', 'Summe 8,02 €')).toBeVisible();
  await expect(app.screen).toContainText('41 Einträge haben keinen Preis');
  await expect(app.role('group', 'Nudeln').getByText('pro Packung', { exact: true })).toBeVisible();
  await app.fill({ Bonsumme: '142,37' });
  await app.press('Speichern');
  await expect(app.toast).toContainText('142,37 € erfasst');

  await app.moveClockTo('2027-01-15T10:00');
  await app.press('Letzten Einkauf wiederholen');
  await expect(app.screen).toContainText('Noch 45');
  await tick(app, NAMES.slice(0, 4));
  await app.press('Einkauf beenden');
  await expect(app.role('group', 'Summe 8,02 €')).toBeVisible();
  await app.press('Speichern');

  await app.goTo('Vorrat');
  await expect(app.button('Äpfel: 3 kg')).toBeVisible();
  await expect(app.button('Cola: 9 l')).toBeVisible();
  expect(await app.sql('SELECT count(*) FROM items')).toEqual([[45]]);
  await app.goTo('Geld', 'Statistik');
  await expect(app.role('group', 'Gesamt 150,39 €')).toBeVisible();
  await app.goTo('Start');
  await expect(app.role('group', 'Ausgaben diesen Monat 150,39 €')).toBeVisible();
  await expect(app.button('Zu kaufen 41')).toBeVisible();
});
