import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTrainees1799366400005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "trainees" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "first_name" text NOT NULL,
        "last_initial" text NOT NULL,
        "phone" text,
        "eligibility" text NOT NULL,
        "safety_course_done_at" TIMESTAMP(3) WITH TIME ZONE,
        "hourly_pay_rate_cents" integer NOT NULL,
        "certificates_valid_through" date,
        "token_hash" text,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_6f0d1d7835ba6ac351a25ca412" CHECK ("eligibility" IN ('pending', 'eligible', 'ineligible')),
        CONSTRAINT "PK_2bd729692b507a33410dbfc7604" PRIMARY KEY ("id")
      );
      CREATE INDEX "trainees_by_certificate_expiry" ON "trainees" ("certificates_valid_through")
        WHERE eligibility = 'eligible';
      CREATE UNIQUE INDEX "trainees_by_token" ON "trainees" ("token_hash");
      CREATE INDEX "trainees_by_name" ON "trainees" ("first_name", "id");
      CREATE TABLE "time_off" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "trainee_id" uuid NOT NULL,
        "start_date" date NOT NULL,
        "end_date" date NOT NULL,
        CONSTRAINT "time_off_date_order" CHECK (end_date >= start_date),
        CONSTRAINT "PK_e80a790cc96026d0f557a78f83d" PRIMARY KEY ("id")
      );
      CREATE INDEX "time_off_by_trainee" ON "time_off" ("trainee_id", "end_date");
      CREATE TABLE "trainee_documents" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "trainee_id" uuid NOT NULL,
        "kind" text NOT NULL,
        "title" text NOT NULL,
        "file_id" uuid NOT NULL,
        "expires_on" date,
        "verified" boolean NOT NULL DEFAULT false,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_bc36ad34fa60092e6c6d965e8a" CHECK ("kind" IN ('id', 'certificate', 'safety_course')),
        CONSTRAINT "PK_c0081b26d6171170513ff46aa46" PRIMARY KEY ("id")
      );
      CREATE INDEX "trainee_documents_unverified" ON "trainee_documents" ("created_at")
        WHERE NOT verified;
      CREATE INDEX "trainee_documents_by_trainee" ON "trainee_documents" ("trainee_id");
      ALTER TABLE "time_off" ADD CONSTRAINT "FK_d811577c58c796bbb88406cb473"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "trainee_documents" ADD CONSTRAINT "FK_4693b29325dd833986f6d427296"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "trainee_documents" ADD CONSTRAINT "FK_9466c7ae33e2820d80b72a71bfb"
        FOREIGN KEY ("file_id") REFERENCES "stored_files"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "time_off", "trainee_documents", "trainees"');
  }
}
