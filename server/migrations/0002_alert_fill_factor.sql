-- A price list can update every alert in one transaction. With room for a second version of each
-- row in its page, those updates write to no index.
ALTER TABLE "price_alerts" SET (fillfactor = 45);
