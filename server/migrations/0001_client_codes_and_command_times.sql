ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD PRIMARY KEY ("code_hash");--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "revocation_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "client_hash" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "watch_links" ADD COLUMN "command_times" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_index" ON "sign_in_codes" USING btree ("email_hash");