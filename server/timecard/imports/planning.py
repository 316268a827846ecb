"""Compares a file's rows with the stored associates."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from timecard.imports.rows import ImportRow
from timecard.imports.schemas import Outcome, RowRefusal


class StoredAssociate(NamedTuple):
    id: UUID
    badge_id: str
    display_name: str
    email: str | None
    payroll_id: str | None
    active: bool


@dataclass
class PlannedRow:
    row: ImportRow
    associate: StoredAssociate | None = None
    # The values that differ from the associate's, by attribute name.
    changes: dict[str, Any] = field(default_factory=dict)
    refusal: RowRefusal | None = None

    def get_outcome(self) -> Outcome:
        if self.refusal:
            return "refused"
        if self.associate is None:
            return "added"
        return "updated" if self.changes else "unchanged"


Plan = dict[Outcome, list[PlannedRow]]


def plan_import(rows: list[ImportRow], associates: list[StoredAssociate]) -> Plan:
    associates_by_badge = {associate.badge_id.upper(): associate for associate in associates}
    file_badges = {row.texts.get("badgeId", "").upper() for row in rows}
    unlisted_by_stripped_badge = defaultdict(list)
    for badge, associate in associates_by_badge.items():
        if badge.startswith("0") and badge not in file_badges:
            unlisted_by_stripped_badge[badge.lstrip("0")].append(associate)

    plan: Plan = {"added": [], "updated": [], "unchanged": [], "refused": []}
    for row in rows:
        badge = row.texts.get("badgeId", "").upper()
        if row.refusal:
            planned_row = PlannedRow(row, refusal=row.refusal)
        elif badge in associates_by_badge:
            planned_row = plan_update(row, associates_by_badge[badge])
        else:
            planned_row = plan_addition(row, unlisted_by_stripped_badge.get(badge, []))
        plan[planned_row.get_outcome()].append(planned_row)
    return plan


def plan_update(row: ImportRow, associate: StoredAssociate) -> PlannedRow:
    changes = {
        name: value
        for name, value in row.values.items()
        if name != "badge_id" and value != getattr(associate, name)
    }
    stored_id = associate.payroll_id
    if stored_id and changes.get("payroll_id") == stored_id.lstrip("0"):
        refusal = RowRefusal(
            cause="leading_zeros",
            field="payrollId",
            value=changes["payroll_id"],
            stored_value=stored_id,
        )
        return PlannedRow(row, refusal=refusal)
    return PlannedRow(row, associate, changes)


def plan_addition(row: ImportRow, zero_padded_associates: list[StoredAssociate]) -> PlannedRow:
    """Badges 4217 and 004217 are different people, unless their names match too."""
    name = row.values.get("display_name", "")
    for associate in zero_padded_associates:
        if is_similar_name(name, associate.display_name):
            refusal = RowRefusal(
                cause="leading_zeros",
                field="badgeId",
                value=row.values["badge_id"],
                stored_value=associate.badge_id,
            )
            return PlannedRow(row, refusal=refusal)
    if not name:
        return PlannedRow(row, refusal=RowRefusal(cause="missing_value", field="displayName"))
    return PlannedRow(row)


def is_similar_name(name: str, other_name: str) -> bool:
    """Return whether one name holds all words of the other, in any order."""
    words, other_words = (set(re.findall(r"\w+", text.casefold())) for text in (name, other_name))
    return words <= other_words or other_words <= words
