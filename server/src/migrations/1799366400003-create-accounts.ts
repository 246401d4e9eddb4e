import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799366400003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "contractors" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "legal_name" text,
        "license_no" text,
        "license_expiry" date,
        "license_file_id" uuid,
        "address" text,
        "phone" text,
        "time_zone" text NOT NULL DEFAULT 'America/Los_Angeles',
        "license_reminder_days" integer,
        "renewal_expiry" date,
        "renewal_file_id" uuid,
        "renewal_rejection_note" text,
        "status" text NOT NULL,
        "review_note" text,
        "suspension_cause" text,
        "submitted_at" TIMESTAMP(3) WITH TIME ZONE,
        "agreement_signed_at" TIMESTAMP(3) WITH TIME ZONE,
        "agreement_version" text,
        "payment_customer_id" text,
        "payment_method_id" text,
        "card_brand" text,
        "card_last_four" text,
        "is_posting_blocked" boolean NOT NULL DEFAULT false,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "deleted_at" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "CHK_c945e90514e8bff427a4cb3502" CHECK ("status" IN ('onboarding', 'pending_review', 'changes_requested', 'approved', 'suspended')),
        CONSTRAINT "CHK_c26cb65806ed7e15e0a701d1ac" CHECK ("suspension_cause" IN ('license_expired', 'admin')),
        CONSTRAINT "PK_6dbfde8813cdc4c4689f1e1e503" PRIMARY KEY ("id")
      );
      CREATE INDEX "contractors_by_license_expiry" ON "contractors" ("license_expiry")
        WHERE status = 'approved';
      CREATE UNIQUE INDEX "contractors_one_approved_license_holder" ON "contractors" ("license_no")
        WHERE status = 'approved';
      CREATE INDEX "contractors_by_status" ON "contractors" ("status", "created_at", "id");
      CREATE TABLE "users" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "contractor_id" uuid,
        "role" text NOT NULL,
        "email" text,
        "name" text,
        "password_hash" text,
        "muted_email_categories" text array NOT NULL DEFAULT '{}',
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "deletion_requested_at" TIMESTAMP(3) WITH TIME ZONE,
        "removed_at" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "CHK_0162e7423cea5fe99599c34da8" CHECK ("role" IN ('owner', 'staff', 'admin')),
        CONSTRAINT "users_only_removed_lack_email" CHECK ((removed_at IS NULL) = (email IS NOT NULL)),
        CONSTRAINT "users_only_admins_lack_contractor" CHECK ((role = 'admin') = (contractor_id IS NULL)),
        CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
      );
      CREATE INDEX "users_awaiting_deletion" ON "users" ("deletion_requested_at")
        WHERE deletion_requested_at IS NOT NULL;
      CREATE INDEX "users_by_contractor" ON "users" ("contractor_id");
      CREATE UNIQUE INDEX "users_by_email" ON "users" ("email");
      CREATE TABLE "platform_settings" (
        "id" integer NOT NULL,
        "minimum_rate_cents" integer NOT NULL DEFAULT '2500',
        "safety_course_url" text,
        "help_url" text,
        "support_email" text,
        "support_phone" text,
        CONSTRAINT "platform_settings_single_row" CHECK (id = 1),
        CONSTRAINT "PK_2934aeb70ec285196dcab4a2e96" PRIMARY KEY ("id")
      );
      CREATE TABLE "user_sessions" (
        "id" uuid NOT NULL,
        "user_id" uuid NOT NULL,
        "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_e93e031a5fed190d4789b6bfd83" PRIMARY KEY ("id")
      );
      CREATE INDEX "user_sessions_by_expiry" ON "user_sessions" ("expires_at");
      CREATE INDEX "user_sessions_by_user" ON "user_sessions" ("user_id");
      CREATE TABLE "sign_in_codes" (
        "email" text NOT NULL,
        "code_hash" bytea NOT NULL,
        "failed_attempt_count" integer NOT NULL,
        "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_e937476297b5db9c53daed7d6ab" PRIMARY KEY ("email")
      );
      CREATE TABLE "invites" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "contractor_id" uuid NOT NULL,
        "email" text NOT NULL,
        "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "PK_aa52e96b44a714372f4dd31a0af" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "invites_by_email" ON "invites" ("email", "contractor_id");
      ALTER TABLE "contractors" ADD CONSTRAINT "FK_d156cc59629cf621dc5f2b010c4"
        FOREIGN KEY ("license_file_id") REFERENCES "stored_files"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "contractors" ADD CONSTRAINT "FK_4c9d6c756cf75998be4ba8899d6"
        FOREIGN KEY ("renewal_file_id") REFERENCES "stored_files"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "users" ADD CONSTRAINT "FK_6bf4734eb05d2a3d74fa3186f37"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "user_sessions" ADD CONSTRAINT "FK_e9658e959c490b0a634dfc54783"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "invites" ADD CONSTRAINT "FK_71a65df0f49ce926d6d9f868f1a"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      INSERT INTO "platform_settings" ("id") VALUES (1);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE "contractors", "invites", "platform_settings", "sign_in_codes", "user_sessions", "users"',
    );
  }
}
