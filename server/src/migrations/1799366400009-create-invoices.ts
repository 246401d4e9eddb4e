import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateInvoices1799366400009 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "invoices" (
        "id" uuid NOT NULL,
        "number" integer NOT NULL,
        "contractor_id" uuid NOT NULL,
        "bill_to_name" text NOT NULL,
        "bill_to_address" text NOT NULL,
        "week_start" date NOT NULL,
        "is_scheduled" boolean NOT NULL,
        "subtotal_cents" integer NOT NULL,
        "fee_cents" integer NOT NULL,
        "total_cents" integer NOT NULL,
        "issued_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        "status" text NOT NULL,
        "payment_intent_id" text,
        "failure_count" integer NOT NULL DEFAULT '0',
        "failure_reason" text,
        "retry_at" TIMESTAMP(3) WITH TIME ZONE,
        "remind_at" TIMESTAMP(3) WITH TIME ZONE,
        "settlement" text,
        "paid_at" TIMESTAMP(3) WITH TIME ZONE,
        CONSTRAINT "CHK_fbc05a441bcedeb5c25e8ec03b" CHECK ("status" IN ('open', 'paying', 'paid', 'failed')),
        CONSTRAINT "CHK_669d2e1325dd7e6a851b4acb8d" CHECK ("settlement" IN ('card', 'other', 'written_off', 'no_charge')),
        CONSTRAINT "invoices_settled_when_paid" CHECK ((status = 'paid') = (settlement IS NOT NULL)),
        CONSTRAINT "invoices_total" CHECK (total_cents = subtotal_cents + fee_cents),
        CONSTRAINT "PK_668cef7c22a427fd822cc1be3ce" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "invoices_by_payment_intent" ON "invoices" ("payment_intent_id")
        WHERE payment_intent_id IS NOT NULL;
      CREATE INDEX "invoices_by_reminder" ON "invoices" ("remind_at")
        WHERE remind_at IS NOT NULL;
      CREATE INDEX "invoices_by_retry" ON "invoices" ("retry_at")
        WHERE retry_at IS NOT NULL;
      CREATE INDEX "invoices_unpaid" ON "invoices" ("contractor_id", "number")
        WHERE status <> 'paid';
      CREATE UNIQUE INDEX "invoices_one_scheduled_per_week" ON "invoices" ("contractor_id", "week_start")
        WHERE is_scheduled;
      CREATE INDEX "invoices_by_week" ON "invoices" ("week_start", "contractor_id");
      CREATE INDEX "invoices_by_contractor" ON "invoices" ("contractor_id", "number");
      CREATE UNIQUE INDEX "invoices_by_number" ON "invoices" ("number");
      CREATE TABLE "invoice_lines" (
        "timecard_id" uuid NOT NULL,
        "invoice_id" uuid NOT NULL,
        "job_id" uuid NOT NULL,
        "job_title" text NOT NULL,
        "po_number" text NOT NULL,
        "trainee_name" text NOT NULL,
        "work_date" date NOT NULL,
        "minutes_worked" integer NOT NULL,
        "rate_cents" integer NOT NULL,
        "amount_cents" integer NOT NULL,
        CONSTRAINT "PK_f1c7e6e7a84134b131566c7c358" PRIMARY KEY ("timecard_id")
      );
      CREATE INDEX "invoice_lines_by_invoice" ON "invoice_lines" ("invoice_id");
      CREATE TABLE "payment_attempts" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "invoice_id" uuid NOT NULL,
        "status" text NOT NULL,
        "is_automatic" boolean NOT NULL,
        "customer_id" text NOT NULL,
        "payment_method_id" text NOT NULL,
        "payment_intent_id" text,
        "started_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
        CONSTRAINT "CHK_de838a3a2518f86374dc604819" CHECK ("status" IN ('open', 'succeeded', 'failed', 'cancelled')),
        CONSTRAINT "PK_a0d8a67c07a0fef98dfd20214e5" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "payment_attempts_one_open_per_invoice" ON "payment_attempts" ("invoice_id")
        WHERE status = 'open';
      ALTER TABLE "invoices" ADD CONSTRAINT "FK_ab3a1811a809b6f49098498aff4"
        FOREIGN KEY ("contractor_id") REFERENCES "contractors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "invoice_lines" ADD CONSTRAINT "FK_f1c7e6e7a84134b131566c7c358"
        FOREIGN KEY ("timecard_id") REFERENCES "timecards"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "invoice_lines" ADD CONSTRAINT "FK_2da95dc86a54a00ff20ce46d0fe"
        FOREIGN KEY ("invoice_id") REFERENCES "invoices"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "payment_attempts" ADD CONSTRAINT "FK_38239a909edd85caad6bd61296c"
        FOREIGN KEY ("invoice_id") REFERENCES "invoices"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "invoice_lines", "invoices", "payment_attempts"');
  }
}
