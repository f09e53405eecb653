import { EXTERNAL_REFUND_CAUSES } from "@meumocho/contracts";
import { sql, type RawBuilder } from "kysely";
import { Gauge, Registry } from "prom-client";

import type { Dependencies } from "../dependencies";
import { queueJobs } from "../jobRegistry";
import { addMilliseconds, MINUTE_MS } from "../time/durations";

/** Polling takes a few seconds, so a deadline counts as overdue only after this long. */
const OVERDUE_THRESHOLD_MS = MINUTE_MS;

interface GaugeDefinition {
  name: string;
  help: string;
  labelName: string;
  query: RawBuilder<{ label: string; value: number }>;
}

function defineGauges(now: Date): GaugeDefinition[] {
  const cutoff = addMilliseconds(now, -OVERDUE_THRESHOLD_MS);
  const unsettledRefunds = sql`
    (
      values ('owed', 'pending'), ('pending', 'pending'), ('manual_action_required', 'manual_action_required')
    ) as labels (status, label)
    left join refunds on refunds.status = labels.status
      and refunds.status in ('owed', 'manual_action_required', 'pending')`;
  const unfinishedJobs = sql`
    unnest(${queueJobs.map((job) => job.name)}::text[]) as label
    left join pgboss.job on name = label and state in ('created', 'retry', 'active')`;

  return [
    {
      name: "meumocho_overdue_deadlines",
      help: "Deadlines that passed over a minute ago and have not been processed",
      labelName: "deadline",
      query: sql`
        select 'hold' as label, count(*) as value
        from bookings join payments on payments.id = payment_id
        where bookings.status = 'pending_payment' and expires_at <= ${cutoff}
        union all
        select 'response', count(*) from bookings
        where (status = 'requested' and response_deadline_at <= ${cutoff})
          or reschedule_expires_at <= ${cutoff}
        union all
        select 'completion', count(*) from bookings where status = 'confirmed' and ends_at <= ${cutoff}
        union all
        select 'payment_poll', count(*) from payments where next_poll_at <= ${cutoff}`,
    },
    {
      name: "meumocho_unsettled_refunds",
      help: "Refunds that are owed",
      labelName: "status",
      query: sql`select label, count(id) as value from ${unsettledRefunds} group by label`,
    },
    {
      name: "meumocho_oldest_unsettled_refund_age_seconds",
      help: "Age of the oldest refund that is owed",
      labelName: "status",
      query: sql`
        select label, coalesce(extract(epoch from ${now} - min(created_at)), 0) as value
        from ${unsettledRefunds} group by label`,
    },
    {
      name: "meumocho_unassigned_refunds",
      help: "External refunds that the operator has to assign to a booking",
      labelName: "cause",
      query: sql`
        select label, count(cause) as value
        from unnest(${EXTERNAL_REFUND_CAUSES}::text[]) as label
        left join operator.unassigned_refunds on cause = label
        group by label`,
    },
    {
      name: "meumocho_queue_jobs",
      help: "Jobs that are waiting, running or due for a retry",
      labelName: "queue",
      query: sql`select label, count(id) as value from ${unfinishedJobs} group by label`,
    },
    {
      name: "meumocho_oldest_queue_job_age_seconds",
      help: "Age of the oldest unfinished job",
      labelName: "queue",
      // pg-boss dates its jobs by the database's clock.
      query: sql`
        select label, coalesce(extract(epoch from now() - min(created_on)), 0) as value
        from ${unfinishedJobs} group by label`,
    },
  ];
}

/** Returns a new registry, so that no value outlives its scrape. All instances report the same. */
export async function collectBacklogMetrics({ clock, db }: Dependencies): Promise<Registry> {
  const registry = new Registry();
  for (const { name, help, labelName, query } of defineGauges(clock.now())) {
    const gauge = new Gauge({ name, help, labelNames: [labelName], registers: [registry] });
    const { rows } = await query.execute(db);
    for (const { label, value } of rows) gauge.labels(label).set(value);
  }
  return registry;
}
