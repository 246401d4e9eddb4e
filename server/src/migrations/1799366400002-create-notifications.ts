import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateNotifications1799366400002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "admin_alerts" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "contractor_id" uuid,
        "title" text NOT NULL,
        "detail" text NOT NULL,
        "link" text NOT NULL,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "seen_at" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "PK_763b46559d47bad76edf8d8bcee" PRIMARY KEY ("id")
      );
      CREATE INDEX "admin_alerts_unseen" ON "admin_alerts" ("created_at")
        WHERE seen_at IS NULL;
      CREATE TABLE "notifications" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "user_id" uuid NOT NULL,
        "category" text NOT NULL,
        "title" text NOT NULL,
        "body" text NOT NULL,
        "link" text NOT NULL,
        "quoted_user_id" uuid,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "read_at" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "CHK_142ebf6c597d01fcac8f09ec1e" CHECK ("category" IN ('account', 'license', 'jobs', 'timecards', 'auto_approval', 'invoices', 'payment_failed', 'messages')),
        CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id")
      );
      CREATE INDEX "notifications_unread_messages" ON "notifications" ("user_id", "link")
        WHERE read_at IS NULL AND category = 'messages';
      CREATE INDEX "notifications_unread" ON "notifications" ("user_id", "created_at", "id")
        WHERE read_at IS NULL;
      CREATE INDEX "notifications_by_user" ON "notifications" ("user_id", "created_at", "id");
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "admin_alerts", "notifications"');
  }
}
