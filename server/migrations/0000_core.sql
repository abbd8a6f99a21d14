CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"device_id" bigint,
	"product_id" text NOT NULL,
	"baseline_price_cents" integer NOT NULL,
	"last_notified_price_cents" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_alerts_user_product_unique" UNIQUE("user_id","product_id"),
	CONSTRAINT "price_alerts_device_product_unique" UNIQUE("device_id","product_id"),
	CONSTRAINT "price_alerts_single_owner" CHECK (num_nonnulls(user_id, device_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"method" text NOT NULL,
	"path" text NOT NULL,
	"body" text,
	"outcome" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_revisions" (
	"updated_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"product_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"parent_id" text,
	"sort" integer NOT NULL,
	"image_url" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"token_hash" text NOT NULL,
	"user_id" text,
	"push_enabled" boolean DEFAULT false NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "newsletter_issues" (
	"id" text PRIMARY KEY NOT NULL,
	"week_of" date NOT NULL,
	"title" text NOT NULL,
	"html" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"is_published" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"sequence_number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" text DEFAULT gen_random_uuid() NOT NULL,
	"device_id" bigint NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offer_announcements" (
	"date" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "web_offers" (
	"id" text PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"title" text NOT NULL,
	"offer_price_cents" integer NOT NULL,
	"reference_price_cents" integer,
	"valid_until" date NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_published" boolean DEFAULT false NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_points" (
	"product_id" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"price_cents" integer NOT NULL,
	CONSTRAINT "price_points_pkey" PRIMARY KEY("product_id","at")
);
--> statement-breakpoint
CREATE TABLE "product_barcodes" (
	"barcode_key" text PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"code_key" text NOT NULL,
	"barcodes" text[] NOT NULL,
	"name" text NOT NULL,
	"category_id" text NOT NULL,
	"price_cents" integer NOT NULL,
	"old_price_cents" integer,
	"online_available" boolean NOT NULL,
	"stock_status" text NOT NULL,
	"image_urls" text[] NOT NULL,
	"pdf_url" text,
	"specs" json NOT NULL,
	"related_ids" text[] NOT NULL,
	"alternative_ids" text[] NOT NULL,
	"is_top" boolean NOT NULL,
	"is_new" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_code_key_unique" UNIQUE("code_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "retailer_details" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"sections" jsonb NOT NULL,
	CONSTRAINT "retailer_details_single_row" CHECK ("retailer_details"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" text PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" text NOT NULL,
	"phone" text NOT NULL,
	"image_url" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"is_deleted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "price_alerts" ADD CONSTRAINT "price_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_alerts" ADD CONSTRAINT "price_alerts_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "price_alerts_product_index" ON "price_alerts" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "categories_updated_at_index" ON "categories" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "devices_user_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notifications_device_index" ON "notifications" USING btree ("device_id","sequence_number");--> statement-breakpoint
CREATE INDEX "web_offers_product_index" ON "web_offers" USING btree ("product_id") WHERE not is_deleted;--> statement-breakpoint
CREATE INDEX "web_offers_updated_at_index" ON "web_offers" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "products_sync_index" ON "products" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "products_category_index" ON "products" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "stores_updated_at_index" ON "stores" USING btree ("updated_at");