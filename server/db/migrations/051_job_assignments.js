export function up(db) {
  return db.raw(`
    create table job_assignments (
      post_id uuid not null references posts,
      helper_id uuid not null references users,
      state text not null check (state in ('applied', 'chosen', 'declined', 'withdrawn', 'released')),
      note text not null default '',
      applied_at timestamptz(3) not null,
      primary key (post_id, helper_id)
    );
    -- Not partial: the planner would scan all of a small partial index to count one job's applicants.
    create index on job_assignments (helper_id, state) include (post_id);
  `);
}

export function down(db) {
  return db.raw('drop table job_assignments');
}
