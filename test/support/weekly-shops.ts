/** A family's week in 35 lines, as it might stand in a chat in each language. Model-written. */
export const WEEKLY_SHOPS = Object.fromEntries(
  Object.entries({
    en: `4 pints milk|12 eggs|sourdough loaf|6 bananas|apples x4|1kg carrots|broccoli|2.5 kg potatoes|red onions
      cherry tomatoes|cucumber|2 avocados|600g chicken thighs|500g beef mince|salmon fillets|smoked bacon
      mature cheddar|butter|greek yogurt|frozen peas|fish fingers|2 cans chopped tomatoes|spaghetti
      basmati rice 1kg|pesto (the green one)|porridge oats|ground coffee|orange juice 2 L|crisps|dark chocolate
      toilet roll|washing up liquid|toothpaste|nappies size 4|plasters @chemist`,
    de: `2 l Vollmilch|10 Eier|Vollkornbrot|6 Brötchen|Bananen|1,5 kg Äpfel|Möhren|2 kg Kartoffeln|1 Netz Zwiebeln
      Cherrytomaten|Salatgurke|3 Paprika|500 g Hackfleisch|Hähnchenbrustfilet|Kochschinken|Gouda in Scheiben
      2x Butter|4 Becher Naturjoghurt|Magerquark|Schlagsahne|TK-Erbsen|Fischstäbchen|2 Dosen Mais|Spaghetti|Mehl 1 kg
      Haferflocken|Kaffeebohnen|1 Kasten Mineralwasser|Apfelsaft|Gummibärchen|Klopapier|Spülmaschinentabs|Zahnpasta
      Windeln Gr. 4|Pflaster @Apotheke`,
    fr: `6 L de lait demi-écrémé|12 œufs|2 baguettes|pain de mie|bananes|1 kg de pommes|carottes|2 kg de pommes de terre
      oignons|tomates cerises|3 courgettes|salade|blancs de poulet|4 steaks hachés|jambon blanc|lardons|pavés de saumon
      beurre doux|yaourts nature x8|emmental râpé|crème fraîche|petits pois surgelés|3 boîtes de thon|coquillettes|riz
      huile d'olive|confiture de fraises|café moulu|jus d'orange|chocolat noir|papier toilette|liquide vaisselle
      dentifrice|couches taille 4|pansements @pharmacie`,
    es: `6 litros de leche|una docena de huevos|2 barras de pan|pan de molde|plátanos|2 kg de naranjas|manzanas
      zanahorias|patatas 3 kg|cebollas|tomates|lechuga|2 aguacates|pechugas de pollo|500 g de carne picada|merluza
      jamón serrano|queso manchego|yogures naturales x8|mantequilla|guisantes congelados|3 latas de atún|macarrones
      arroz|lentejas|aceite de oliva|café molido|zumo de naranja|cerveza x6|galletas|papel higiénico|lavavajillas
      pasta de dientes|pañales talla 4|tiritas @farmacia`,
    'zh-Hans': `牛奶2盒|鸡蛋30个|吐司|两斤苹果|香蕉|橙子6个|西红柿|黄瓜3根|土豆|胡萝卜|西兰花|大白菜|香菇|生姜|大蒜|五花肉1斤|鸡翅
      排骨2斤|鲈鱼1条|虾|酸奶4杯|速冻水饺2袋|大米5公斤|挂面|生抽1瓶|食用油|盐|可乐|啤酒6罐|薯片|抽纸|洗洁精|牙膏|纸尿裤|创可贴@药店`,
    'zh-Hant': `鮮奶2瓶|雞蛋10顆|吐司|蘋果4顆|香蕉|芭樂|番茄|小黃瓜3條|馬鈴薯|紅蘿蔔|花椰菜|高麗菜1顆|地瓜葉|蔥|蒜頭|五花肉1斤|雞腿4隻
      排骨|鮭魚2片|蝦仁|優格|冷凍水餃2包|白米3公斤|泡麵|醬油1瓶|沙拉油|鹽|可樂|啤酒6罐|洋芋片|衛生紙|洗碗精|牙膏|尿布|OK繃@藥局`,
    ja: `牛乳2本|卵1パック|食パン|バナナ|りんご3個|トマト|きゅうり3本|じゃがいも|にんじん2本|玉ねぎ3個|キャベツ|もやし2袋|しめじ|ブロッコリー
      豚こま 300g|鶏もも肉2枚|合いびき肉|鮭 3切れ|ウインナー|納豆×3|豆腐一丁|ヨーグルト|バター|冷凍うどん|米5kg|しょうゆ|マヨネーズ|麦茶
      ビール6缶|ポテトチップス|トイレットペーパー|食器用洗剤|歯磨き粉|おむつ|絆創膏＠薬局`,
    ko: `우유 2개|계란 한 판|식빵|바나나|사과 5개|방울토마토|오이 3개|감자|당근 2개|양파|대파 한 단|마늘|콩나물 1봉지|애호박|삼겹살 600g
      닭가슴살|소고기 국거리|고등어 2마리|어묵|두부 한 모|요거트|슬라이스 치즈|냉동 만두|쌀 10kg|라면 5봉지|간장|참기름|생수 6병|맥주 4캔
      감자칩|화장지|주방세제|치약|기저귀|반창고 @약국`,
  }).map(([language, lines]) => [language, lines.split(/\||\n */).join('\n')]),
);
