import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTimecards1799366400008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "timecards" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "assignment_id" uuid NOT NULL,
        "job_id" uuid NOT NULL,
        "contractor_id" uuid NOT NULL,
        "trainee_id" uuid NOT NULL,
        "work_date" date NOT NULL,
        "status" text NOT NULL,
        "version" integer NOT NULL DEFAULT '1',
        "clock_in_at" TIMESTAMP(3) WITH TIME ZONE,
        "clock_out_at" TIMESTAMP(3) WITH TIME ZONE,
        "exact_minutes" integer NOT NULL,
        "break_minutes" integer NOT NULL,
        "minutes_worked" integer NOT NULL,
        "paid_minutes" integer NOT NULL,
        "paid_intervals" jsonb NOT NULL DEFAULT '[]',
        "rate_cents" integer NOT NULL,
        "wage_cents" integer NOT NULL,
        "amount_cents" integer NOT NULL,
        "auto_approve_at" TIMESTAMP(3) WITH TIME ZONE,
        "decided_at" TIMESTAMP(3) WITH TIME ZONE,
        "approved_by" uuid,
        "dispute_reason" text,
        "resolution" text,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_e7e8dec384a96b5ebba84a8d87" CHECK ("status" IN ('pending', 'approved', 'disputed', 'resolved', 'invoiced')),
        CONSTRAINT "CHK_6aaebdcfaae4c92116b9ed4bda" CHECK ("resolution" IN ('upheld', 'corrected', 'waived', 'voided')),
        CONSTRAINT "timecards_not_negative" CHECK (least(exact_minutes, break_minutes, minutes_worked, paid_minutes, amount_cents) >= 0),
        CONSTRAINT "PK_98f8fb8cea2c8a8be0b08a98d5e" PRIMARY KEY ("id")
      );
      CREATE INDEX "timecards_billable" ON "timecards" ("contractor_id", "work_date")
        WHERE status IN ('approved', 'resolved');
      CREATE INDEX "timecards_by_work_date" ON "timecards" ("work_date", "id");
      CREATE INDEX "timecards_by_trainee" ON "timecards" ("trainee_id", "work_date");
      CREATE INDEX "timecards_by_assignment" ON "timecards" ("assignment_id", "work_date");
      CREATE INDEX "timecards_by_contractor" ON "timecards" ("contractor_id", "status", "work_date", "id");
      ALTER TABLE "timecards" ADD CONSTRAINT "FK_56dd4c6ac8d81c76b77f14e9af1"
        FOREIGN KEY ("assignment_id") REFERENCES "assignments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "timecards" ADD CONSTRAINT "FK_5ebff06bc9179df323720cde3a3"
        FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "timecards" ADD CONSTRAINT "FK_a3c79255729bd6f883ec25a56e0"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "timecards" ADD CONSTRAINT "FK_9e10f342010f0fd838300c911d5"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "timecards" ADD CONSTRAINT "FK_505839f10009531c6755da95f8f"
        FOREIGN KEY ("approved_by") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "timecards"');
  }
}
