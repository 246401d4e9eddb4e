import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePayroll1799366400010 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE "pay_adjustments" (
        "id" uuid NOT NULL,
        "trainee_id" uuid NOT NULL,
        "week_start" date NOT NULL,
        "amount_cents" integer NOT NULL,
        "reason" text NOT NULL,
        "meal_premium_date" date,
        CONSTRAINT "PK_f9ebd8b70357bb02afced93a6a1" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "pay_adjustments_one_meal_premium_per_day" ON "pay_adjustments" ("trainee_id", "meal_premium_date");
      CREATE INDEX "pay_adjustments_by_week" ON "pay_adjustments" ("week_start", "trainee_id");
      CREATE TABLE "payouts" (
        "id" uuid NOT NULL,
        "trainee_id" uuid NOT NULL,
        "week_start" date NOT NULL,
        "sequence" integer NOT NULL,
        "regular_minutes" integer NOT NULL,
        "overtime_minutes" integer NOT NULL,
        "double_time_minutes" integer NOT NULL,
        "average_wage_cents" integer NOT NULL,
        "adjustment_cents" integer NOT NULL,
        "gross_cents" integer NOT NULL,
        "covered_minutes" jsonb NOT NULL,
        "adjustment_ids" uuid array NOT NULL,
        "paid_at" TIMESTAMP(3) WITH TIME ZONE,
        "reference" text,
        CONSTRAINT "payouts_positive" CHECK (gross_cents > 0),
        CONSTRAINT "PK_76855dc4f0a6c18c72eea302e87" PRIMARY KEY ("id")
      );
      CREATE UNIQUE INDEX "payouts_one_unpaid_per_week" ON "payouts" ("week_start", "trainee_id")
        WHERE paid_at IS NULL;
      CREATE UNIQUE INDEX "payouts_by_week" ON "payouts" ("week_start", "trainee_id", "sequence");
      ALTER TABLE "pay_adjustments" ADD CONSTRAINT "FK_9610cec2211c006723f8fd2376d"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
      ALTER TABLE "payouts" ADD CONSTRAINT "FK_2a9fcedd5fb469cae93ea2d8c88"
        FOREIGN KEY ("trainee_id") REFERENCES "trainees"("id") ON DELETE NO ACTION ON UPDATE NO ACTION;
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE "pay_adjustments", "payouts"');
  }
}
