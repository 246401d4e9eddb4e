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
        "is_frozen" boolean NOT NULL DEFAULT false,
        "is_on_clock" boolean NOT NULL DEFAULT false,
        "is_in_payroll" boolean NOT NULL DEFAULT false,
        "flags" text array NOT NULL DEFAULT '{}',
        "clock_in_at" TIMESTAMP(3) WITH TIME ZONE,
        "clock_out_at" TIMESTAMP(3) WITH TIME ZONE,
        "exact_minutes" integer NOT NULL,
        "break_minutes" integer NOT NULL,
        "minutes_worked" integer NOT NULL,
        "paid_minutes" integer NOT NULL,
        "paid_intervals" jsonb NOT NULL,
        "stints" jsonb NOT NULL,
        "rate_cents" integer NOT NULL,
        "wage_cents" integer NOT NULL,
        "amount_cents" integer NOT NULL,
        "auto_approve_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "reminded_at" TIMESTAMP(3) WITH TIME ZONE,
        "had_short_notice" boolean NOT NULL DEFAULT false,
        "decided_at" TIMESTAMP(3) WITH TIME ZONE,
        "approved_by" uuid,
        "dispute_reason" text,
        "resolution" text,
        "resolution_note" text,
        "hours_before_resolution" jsonb,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_e7e8dec384a96b5ebba84a8d87" CHECK ("status" IN ('pending', 'approved', 'disputed', 'resolved', 'invoiced')),
        CONSTRAINT "CHK_6aaebdcfaae4c92116b9ed4bda" CHECK ("resolution" IN ('upheld', 'corrected', 'waived', 'voided')),
        CONSTRAINT "timecards_not_negative" CHECK (least(exact_minutes, break_minutes, minutes_worked, paid_minutes, amount_cents) >= 0),
        CONSTRAINT "PK_98f8fb8cea2c8a8be0b08a98d5e" PRIMARY KEY ("id")
      );
      CREATE INDEX "timecards_billable" ON "timecards" ("decided_at")
        WHERE status IN ('approved', 'resolved');
      CREATE INDEX "timecards_by_work_date" ON "timecards" ("work_date", "id");
      CREATE INDEX "timecards_by_trainee" ON "timecards" ("trainee_id", "work_date");
      CREATE INDEX "timecards_awaiting_payroll" ON "timecards" ("work_date")
        WHERE status IN ('approved', 'resolved', 'invoiced') AND NOT is_in_payroll;
      CREATE INDEX "timecards_by_auto_approval" ON "timecards" ("auto_approve_at")
        WHERE status = 'pending';
      CREATE UNIQUE INDEX "timecards_one_open_per_day" ON "timecards" ("assignment_id", "work_date")
        WHERE NOT is_frozen;
      CREATE INDEX "timecards_by_job" ON "timecards" ("job_id", "work_date", "id");
      CREATE INDEX "timecards_undecided" ON "timecards" ("status", "work_date", "id")
        WHERE status IN ('pending', 'disputed');
      CREATE INDEX "timecards_undecided_by_contractor" ON "timecards" ("contractor_id", "status", "work_date", "id")
        WHERE status IN ('pending', 'disputed');
      CREATE INDEX "timecards_decided_by_contractor" ON "timecards" ("contractor_id", "work_date", "id")
        WHERE status IN ('approved', 'resolved', 'invoiced');
      CREATE TABLE "clock_events" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "assignment_id" uuid NOT NULL,
        "timecard_id" uuid,
        "kind" text NOT NULL,
        "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "lat" double precision,
        "lng" double precision,
        "distance_m" integer,
        "inside_fence" boolean,
        "entered_by" uuid,
        "is_superseded" boolean NOT NULL DEFAULT false,
        "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_df32f02383829b54b67fdf7f44" CHECK ("kind" IN ('in', 'out', 'break_start', 'break_end')),
        CONSTRAINT "PK_08ee1d588f22ec11fc7771c6a87" PRIMARY KEY ("id")
      );
      CREATE INDEX "clock_events_by_timecard" ON "clock_events" ("timecard_id", "assignment_id");
      CREATE UNIQUE INDEX "clock_events_sent_once" ON "clock_events" ("assignment_id", "at", "kind")
        WHERE entered_by IS NULL;
      CREATE INDEX "clock_events_by_assignment" ON "clock_events" ("assignment_id", "at");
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
      ALTER TABLE "clock_events" ADD CONSTRAINT "FK_80cb264938a95fb3b799aef9a22"
        FOREIGN KEY ("assignment_id") REFERENCES "assignments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "clock_events" ADD CONSTRAINT "FK_5d0cfe760b31c8b710d205cd7fa"
        FOREIGN KEY ("timecard_id") REFERENCES "timecards"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "clock_events" ADD CONSTRAINT "FK_8109cd5a01d1e9e302388b9668b"
        FOREIGN KEY ("entered_by") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "clock_events", "timecards"');
  }
}
