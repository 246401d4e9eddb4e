import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateJobs1799366400006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "jobs" (
        "id" uuid NOT NULL,
        "contractor_id" uuid NOT NULL,
        "status" text NOT NULL,
        "title" text NOT NULL,
        "address" text NOT NULL,
        "lat" double precision,
        "lng" double precision,
        "geofence_m" integer NOT NULL DEFAULT '150',
        "start_date" date,
        "end_date" date,
        "daily_start" text,
        "daily_end" text,
        "work_days" smallint array NOT NULL,
        "trainees_needed" integer NOT NULL,
        "filled_seat_count" integer NOT NULL DEFAULT '0',
        "is_unfilled" boolean NOT NULL DEFAULT false,
        "rate_cents" integer,
        "details" text NOT NULL DEFAULT '',
        "ppe" text NOT NULL DEFAULT '',
        "notes" text NOT NULL DEFAULT '',
        "site_contact" text NOT NULL DEFAULT '',
        "po_number" text NOT NULL DEFAULT '',
        "created_by" uuid NOT NULL,
        "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_21961434df8e67596bc43a9c06" CHECK ("status" IN ('draft', 'open', 'partially_filled', 'filled', 'in_progress', 'completed', 'cancelled')),
        CONSTRAINT "jobs_only_drafts_incomplete" CHECK (status = 'draft' OR num_nulls(lat, lng, start_date, end_date, daily_start, daily_end, rate_cents) = 0),
        CONSTRAINT "jobs_time_order" CHECK (daily_end > daily_start),
        CONSTRAINT "jobs_date_order" CHECK (end_date >= start_date),
        CONSTRAINT "jobs_not_overfilled" CHECK (filled_seat_count <= trainees_needed),
        CONSTRAINT "PK_cf0a6c42b72fcc7f7c237def345" PRIMARY KEY ("id")
      );
      CREATE INDEX "jobs_needing_trainees" ON "jobs" ("start_date", "id")
        WHERE status IN ('open', 'partially_filled', 'filled', 'in_progress') AND filled_seat_count < trainees_needed;
      CREATE INDEX "jobs_live_by_end" ON "jobs" ("end_date")
        WHERE status IN ('open', 'partially_filled', 'filled', 'in_progress');
      CREATE INDEX "jobs_by_creation" ON "jobs" ("created_at", "id");
      CREATE INDEX "jobs_unclosed_by_contractor" ON "jobs" ("contractor_id", "created_at", "id")
        WHERE status = 'draft' OR status IN ('open', 'partially_filled', 'filled', 'in_progress');
      CREATE INDEX "jobs_by_contractor" ON "jobs" ("contractor_id", "created_at", "id");
      CREATE INDEX "jobs_live_by_creation" ON "jobs" ("created_at", "id")
        WHERE status IN ('open', 'partially_filled', 'filled', 'in_progress');
      CREATE TABLE "assignments" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "job_id" uuid NOT NULL,
        "contractor_id" uuid NOT NULL,
        "trainee_id" uuid NOT NULL,
        "status" text NOT NULL,
        "offered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "accepted_at" TIMESTAMP(3) WITH TIME ZONE,
        "ended_at" TIMESTAMP(3) WITH TIME ZONE,
        "end_reason" text,
        "no_show_check_at" TIMESTAMP(3) WITH TIME ZONE,
        "on_clock_since" TIMESTAMP(3) WITH TIME ZONE,
        "last_work_date" date,
        "open_day_deadline" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "CHK_38d2ef8f8ca971569bd1d3f40e" CHECK ("status" IN ('offered', 'accepted', 'declined', 'active', 'completed', 'cancelled')),
        CONSTRAINT "PK_c54ca359535e0012b04dcbd80ee" PRIMARY KEY ("id")
      );
      CREATE INDEX "assignments_by_open_day" ON "assignments" ("open_day_deadline")
        WHERE open_day_deadline IS NOT NULL;
      CREATE INDEX "assignments_by_no_show_check" ON "assignments" ("no_show_check_at")
        WHERE no_show_check_at IS NOT NULL;
      CREATE INDEX "assignments_open_offers" ON "assignments" ("offered_at")
        WHERE status = 'offered';
      CREATE INDEX "assignments_live_by_contractor" ON "assignments" ("contractor_id")
        WHERE status IN ('offered', 'accepted', 'active');
      CREATE UNIQUE INDEX "assignments_live_by_trainee" ON "assignments" ("trainee_id", "job_id")
        WHERE status IN ('offered', 'accepted', 'active');
      CREATE INDEX "assignments_by_trainee" ON "assignments" ("trainee_id", "contractor_id");
      CREATE INDEX "assignments_by_job" ON "assignments" ("job_id");
      CREATE TABLE "trainee_preferences" (
        "contractor_id" uuid NOT NULL,
        "trainee_id" uuid NOT NULL,
        "kind" text NOT NULL,
        CONSTRAINT "CHK_f9dc166a3f269b887030df9263" CHECK ("kind" IN ('requested', 'blocked')),
        CONSTRAINT "PK_f4c6b7d7e0d067c62299a52253d" PRIMARY KEY ("contractor_id", "trainee_id")
      );
      ALTER TABLE "jobs" ADD CONSTRAINT "FK_43dbedf09c441744202dd946164"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "jobs" ADD CONSTRAINT "FK_2d210533bd8823b36702a26dd43"
        FOREIGN KEY ("created_by") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "assignments" ADD CONSTRAINT "FK_4a6cf5345a71aa620ee6a0d9c8c"
        FOREIGN KEY ("job_id") REFERENCES "jobs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "assignments" ADD CONSTRAINT "FK_cdecb799334de15337e5c83a05d"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "assignments" ADD CONSTRAINT "FK_222785f096412894f336134c177"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "trainee_preferences" ADD CONSTRAINT "FK_aba605e450372451559b58c2789"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "trainee_preferences" ADD CONSTRAINT "FK_6ae9e6040e7765b63916ab016a4"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      CREATE INDEX "jobs_search" ON "jobs"
        USING gin ((title || ' ' || address || ' ' || po_number) gin_trgm_ops);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "assignments", "jobs", "trainee_preferences"');
  }
}
