from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel

router = APIRouter(tags=["health"])


class HealthResponse(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Report that the process is serving requests."""
    return HealthResponse(status="ok")
