export function up(db) {
  return db.raw(`
    create table posts (
      id uuid primary key default gen_random_uuid(),
      community_id uuid not null references communities,
      author_id uuid not null references users,
      kind text not null check (kind in ('job', 'experience', 'item')),
      status text not null default 'open',
      title text not null,
      description text not null default '',
      search_text text not null default '',
      place_text text,
      starts_at timestamptz(3),
      credits numeric(4, 2),
      paid_hours numeric(4, 2),
      created_at timestamptz(3) not null,
      -- Set when the post reaches a final status.
      closed_at timestamptz(3),
      removed_at timestamptz(3),
      is_listed boolean not null
        generated always as (removed_at is null and status in ('open', 'full', 'reserved')) stored,

      -- Jobs
      skills text[] not null default '{}',
      skill_keys text[] not null default '{}',
      est_hours numeric(4, 2),
      invited_user_id uuid references users,
      helper_id uuid references users,
      assigned_at timestamptz(3),
      actual_hours numeric(4, 2),
      done_at timestamptz(3),
      auto_confirm_at timestamptz(3),
      is_overdue boolean not null default false,
      disputed_at timestamptz(3),
      dispute_reason text,
      dispute_hours numeric(4, 2),
      dispute_answer text,
      answered_at timestamptz(3),
      ruled_at timestamptz(3),
      ruled_by_id uuid references users,
      ruling_note text,
      awarded_hours numeric(4, 2),
      owed_hours numeric(4, 2) generated always as (least(actual_hours, awarded_hours)) stored,

      -- Experiences
      category text,
      ends_at timestamptz(3),
      capacity integer,
      booked_count integer not null default 0,

      -- Items
      item_mode text,
      photos text[] not null default '{}',
      reserved_for_id uuid references users
    );
    create index on posts (community_id, kind, created_at, id) where is_listed;
    create index on posts (community_id, status) where closed_at is null;
    create index on posts (author_id, created_at, id);
    create index on posts (author_id) where closed_at is null;
    create index on posts (author_id) where is_overdue;
    create index on posts (helper_id) where closed_at is null and helper_id is not null;
    create index on posts (helper_id) where status = 'completed';
    create index on posts (invited_user_id) where closed_at is null and invited_user_id is not null;
    create index on posts (reserved_for_id) where status = 'reserved';
    create index on posts (auto_confirm_at) where status = 'done_pending';
    create index on posts (ends_at) where closed_at is null and ends_at is not null;
  `);
}

export function down(db) {
  return db.raw('drop table posts');
}
