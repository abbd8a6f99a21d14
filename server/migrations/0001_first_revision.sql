-- An empty catalogue needs a revision, so that a phone receives a valid `since`.
INSERT INTO "catalogue_revisions" ("updated_at", "product_count") VALUES (now(), 0);
