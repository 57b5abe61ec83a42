ALTER TABLE "vehicles" ADD COLUMN "plate_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "repeats_frame" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "registration_digest" text;--> statement-breakpoint
DROP INDEX "vehicles_frame_per_rider";--> statement-breakpoint
-- As comparisonKey does it. The alphabets are spelt out, since upper() depends on the locale.
UPDATE "vehicles" SET "plate_key" = translate(
  translate(
    regexp_replace(normalize("plate", NFKC), '[- ./*#+_&:,()|\u00b7\u058a\u05be\u200c\u200d\u2010-\u2015\u2022\u301c\u30a0\u30fb]', '', 'g'),
    'abcdefghijklmnopqrstuvwxyzàáâãäåæçèéêëìíîïðñòóôõöøùúûüýþÿāăąćĉċčďđēĕėęěĝğġģĥħĩīĭįıĵķĺļľłńņňŋōŏőœŕŗřśŝşšţťŧũūŭůűųŵŷźżžάέήίαβγδεζηθικλμνξοπρςστυφχψωϊϋόύώабвгдежзийклмнопрстуфхцчшщъыьэюяѐёђѓєѕіїјљњћќѝўџѡѣѥѧѩѫѭѯѱѳѵѷѹѻѽѿҁҋҍҏґғҕҗҙқҝҟҡңҥҧҩҫҭүұҳҵҷҹһҽҿӂӄӆӈӊӌӎӏӑӓӕӗәӛӝӟӡӣӥӧөӫӭӯӱӳӵӷӹӻӽӿաբգդեզէըթժիլխծկհձղճմյնշոչպջռսվտրցւփքօֆ',
    'ABCDEFGHIJKLMNOPQRSTUVWXYZÀÁÂÃÄÅÆÇÈÉÊËÌÍÎÏÐÑÒÓÔÕÖØÙÚÛÜÝÞŸĀĂĄĆĈĊČĎĐĒĔĖĘĚĜĞĠĢĤĦĨĪĬĮIĴĶĹĻĽŁŃŅŇŊŌŎŐŒŔŖŘŚŜŞŠŢŤŦŨŪŬŮŰŲŴŶŹŻŽΆΈΉΊΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΣΤΥΦΧΨΩΪΫΌΎΏАБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЀЁЂЃЄЅІЇЈЉЊЋЌЍЎЏѠѢѤѦѨѪѬѮѰѲѴѶѸѺѼѾҀҊҌҎҐҒҔҖҘҚҜҞҠҢҤҦҨҪҬҮҰҲҴҶҸҺҼҾӁӃӅӇӉӋӍӀӐӒӔӖӘӚӜӞӠӢӤӦӨӪӬӮӰӲӴӶӸӺӼӾԱԲԳԴԵԶԷԸԹԺԻԼԽԾԿՀՁՂՃՄՅՆՇՈՉՊՋՌՍՎՏՐՑՒՓՔՕՖ'
  ),
  '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙໐໑໒໓໔໕໖໗໘໙༠༡༢༣༤༥༦༧༨༩၀၁၂၃၄၅၆၇၈၉០១២៣៤៥៦៧៨៩',
  '012345678901234567890123456789012345678901234567890123456789012345678901234567890123456789'
);--> statement-breakpoint
-- As plateKey does it, without the variation selectors that came with a paste.
UPDATE "vehicles" SET
  "plate_key" = translate(regexp_replace("plate_key", '[\ufe00-\ufe0f]', '', 'g'), letters.lookalike, letters.latin),
  "frame_key" = translate(regexp_replace("frame_key", '[\ufe00-\ufe0f]', '', 'g'), letters.lookalike, letters.latin)
FROM (VALUES ('АВЕКМНОРСТУХІЈЅҮΑΒΕΖΗΙΚΜΝΟΡΤΥΧーـ', 'ABEKMHOPCTYXIJSYABEZHIKMNOPTYX')) AS letters (lookalike, latin);--> statement-breakpoint
UPDATE "vehicles" SET "repeats_frame" = true WHERE "id" IN (
  SELECT "id" FROM (
    SELECT "id", row_number() OVER (PARTITION BY "frame_key", "user_id" ORDER BY "seq") AS place
    FROM "vehicles" WHERE "deleted_at" IS NULL
  ) AS held WHERE place > 1
);--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_frame_per_rider" ON "vehicles" USING btree ("frame_key","user_id") WHERE "vehicles"."deleted_at" is null and not "vehicles"."repeats_frame";--> statement-breakpoint
CREATE INDEX "vehicles_frame" ON "vehicles" USING btree ("frame_key");--> statement-breakpoint
CREATE INDEX "vehicles_plate" ON "vehicles" USING btree ("plate_key","seq");
