-- rebuild

-- A built-in category that still has its first symbol takes its own picture. Any other symbol takes its
-- counterpart, which for the rest has the same name.
UPDATE categories SET icon = CASE
  WHEN id = 'household' AND icon = 'hammer' THEN 'couch-and-lamp'
  WHEN id = 'health' AND icon = 'medkit' THEN 'stethoscope'
  WHEN id = 'education' AND icon = 'school' THEN 'books'
  WHEN id = 'produce' AND icon = 'nutrition' THEN 'aisle-produce'
  WHEN id = 'bakery' AND icon = 'cafe' THEN 'aisle-bakery'
  WHEN id = 'dairy' AND icon = 'egg' THEN 'aisle-dairy'
  WHEN id = 'meat_fish' AND icon = 'fish' THEN 'aisle-meat-fish'
  WHEN id = 'staples' AND icon = 'basket' THEN 'aisle-staples'
  WHEN id = 'drinks' AND icon = 'wine' THEN 'aisle-drinks'
  WHEN id = 'cleaning' AND icon = 'sparkles' THEN 'aisle-cleaning'
  WHEN id = 'toiletries' AND icon = 'water' THEN 'aisle-toiletries'
  WHEN id = 'fridge' AND icon = 'thermometer' THEN 'fridge'
  WHEN icon = 'pricetag' THEN 'label'
  WHEN icon = 'cart' THEN 'shopping-cart'
  WHEN icon = 'restaurant' THEN 'fork-and-knife-with-plate'
  WHEN icon = 'cafe' THEN 'hot-beverage'
  WHEN icon = 'wine' THEN 'wine-glass'
  WHEN icon = 'nutrition' THEN 'red-apple'
  WHEN icon = 'home' THEN 'house'
  WHEN icon = 'file-tray-stacked' THEN 'shelves'
  WHEN icon = 'cube' THEN 'package'
  WHEN icon = 'snow' THEN 'snowflake'
  WHEN icon = 'flash' THEN 'high-voltage'
  WHEN icon = 'water' THEN 'droplet'
  WHEN icon = 'leaf' THEN 'seedling'
  WHEN icon = 'happy' THEN 'slightly-smiling-face'
  WHEN icon = 'medkit' THEN 'aisle-medicine'
  WHEN icon = 'barbell' THEN 'dumbbell'
  WHEN icon = 'shirt' THEN 't-shirt'
  WHEN icon = 'gift' THEN 'wrapped-gift'
  WHEN icon = 'school' THEN 'graduation-cap'
  WHEN icon = 'game-controller' THEN 'video-game'
  WHEN icon = 'phone-portrait' THEN 'mobile-phone'
  WHEN icon = 'car' THEN 'automobile'
  WHEN icon = 'ellipsis-horizontal' THEN 'dots'
  ELSE icon
END;

-- Each new built-in comes last in its scope, unless the household has one of its name in any language.
-- Where the household's own category has its id, it takes another id, and so needs a name of its own.
-- lower() folds only ASCII, so the other capitals of these names are replaced.
WITH added (position, id, scope, icon, names) AS (VALUES
  (1, 'subscriptions', 'expense', 'spiral-calendar', json_array('Subscriptions', '订阅', '訂閱', 'サブスク', '구독', 'Suscripciones', 'Abonnements', 'Abos')),
  (2, 'travel', 'expense', 'airplane', json_array('Travel', '旅行', '旅遊', '여행', 'Viajes', 'Voyages', 'Reisen')),
  (3, 'children', 'expense', 'teddy-bear', json_array('Children', '孩子', '小孩', '子ども', '자녀', 'Niños', 'Enfants', 'Kinder')),
  (4, 'pet_care', 'expense', 'dog-face', json_array('Pets', '宠物', '寵物', 'ペット', '반려동물', 'Mascotas', 'Animaux', 'Haustiere')),
  (5, 'salary', 'income', 'briefcase', json_array('Salary', '工资', '薪水', '給料', '급여', 'Sueldo', 'Salaire', 'Gehalt')),
  (6, 'bonus', 'income', 'trophy', json_array('Bonus', '奖金', '獎金', '賞与', '상여금', 'Paga extra', 'Prime')),
  (7, 'side_income', 'income', 'laptop', json_array('Side job', '副业', '副業', '부업', 'Trabajo extra', 'Revenu d’appoint', 'Nebenjob')),
  (8, 'benefits', 'income', 'classical-building', json_array('Benefits', '补贴养老金', '津貼年金', '年金・手当', '연금·수당', 'Prestaciones', 'Allocations', 'Leistungen')),
  (9, 'investments', 'income', 'chart-increasing', json_array('Investments', '理财', '投資', '투자', 'Inversiones', 'Placements', 'Geldanlage')),
  (10, 'gifts_received', 'income', 'red-envelope', json_array('Gifts received', '红包礼金', '紅包禮金', 'お祝い金', '용돈·축의금', 'Regalos recibidos', 'Cadeaux reçus', 'Geschenkt')),
  (11, 'other_income', 'income', 'money-bag', json_array('Other income', '其他收入', 'その他の収入', '기타 수입', 'Otros ingresos', 'Autres revenus', 'Sonstige Einnahmen')),
  (12, 'snacks', 'item', 'aisle-snacks', json_array('Snacks', '零食', 'お菓子', '간식', 'Aperitivos', 'En-cas')),
  (13, 'medicine', 'item', 'aisle-medicine', json_array('Medicine', '药品', '藥品', '薬', '의약품', 'Farmacia', 'Pharmacie', 'Medikamente')),
  (14, 'baby', 'item', 'aisle-baby', json_array('Baby', '母婴', '嬰兒用品', 'ベビー用品', '유아용품', 'Bebé', 'Bébé')),
  (15, 'pets', 'item', 'paw', json_array('Pets', '宠物', '寵物', 'ペット', '반려동물', 'Mascotas', 'Animaux', 'Haustiere'))
)
INSERT INTO categories (id, scope, name, icon, sort_order)
SELECT
  iif(holder.id IS NULL, added.id, added.scope || '_' || added.id),
  added.scope,
  iif(holder.id IS NULL, NULL, added.names ->> 0),
  added.icon,
  (SELECT max(sort_order) FROM categories) + added.position
FROM added LEFT JOIN categories AS holder ON holder.id = added.id
WHERE EXISTS (SELECT 1 FROM categories) AND NOT EXISTS (
  SELECT 1 FROM categories AS own, json_each(added.names) AS known
  WHERE own.scope = added.scope AND lower(replace(replace(own.name, 'É', 'é'), 'Ñ', 'ñ')) = lower(known.value)
)
ORDER BY added.position;
