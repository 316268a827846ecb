"""Creates the Celery application from the tasks.py module of each feature package."""

from pathlib import Path
from typing import Any

from celery import Celery, Task
from flask import Flask

from timecard.background.schedule import BEAT_SCHEDULE


def register_celery(app: Flask) -> None:
    """Store a Celery application in app.extensions, and bind every shared_task to it."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, set_as_current=False)
    task_paths = Path(app.root_path).glob("*/tasks.py")
    celery.autodiscover_tasks([f"timecard.{path.parent.name}" for path in task_paths], force=True)
    celery.config_from_object({**app.config["CELERY"], "beat_schedule": BEAT_SCHEDULE})
    celery.set_default()
    app.extensions["celery"] = celery
