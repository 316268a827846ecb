from typing import Literal

WorkStatus = Literal["off", "working", "break"]
PunchType = Literal["in", "out", "breakStart", "breakEnd", "transfer"]
IdentificationMethod = Literal["badge", "qr", "hid"]
PunchMethod = Literal[IdentificationMethod, "admin"]
RejectReason = Literal["duplicate_punch", "invalid_transition", "associate_inactive"]
FlagReason = Literal[
    "early_break_end",
    "flagged_answer",
    "photo_missing",
    "self_reported",
    "clock_skew",
    "delayed_sync",
]
