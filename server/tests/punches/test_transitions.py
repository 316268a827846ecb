"""The app's tests run the same table against the JavaScript transitions."""

import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from types import SimpleNamespace

import pytest

from timecard.punches.replay import WorkState, replay_punches

CASES = json.loads(Path(__file__).with_name("transition_cases.json").read_text())


def build_replay_input(index, punch):
    return SimpleNamespace(
        id=index,
        type=punch["type"],
        punch_time=datetime(2026, 6, 1, tzinfo=UTC) + timedelta(minutes=punch["minute"]),
        job_id=punch.get("jobId"),
        min_break_minutes=0,
        max_shift_hours=16,
        associate_inactive=False,
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_replay_matches_transition_table(case):
    punches = [build_replay_input(index, punch) for index, punch in enumerate(case["punches"])]

    state, outcomes = replay_punches(WorkState(), punches)

    assert {
        "rejectReasons": [outcome.reject_reason for outcome in outcomes.values()],
        "status": state.status,
        "currentJobId": state.current_job_id,
    } == case["expected"]
