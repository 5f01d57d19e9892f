from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class RequestSchema(BaseModel):
    """Base class of request bodies and queries: camelCase keys, and no unknown fields."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ResponseSchema(BaseModel):
    """Base class of response bodies. It is built from snake_case names or from a model."""

    model_config = ConfigDict(
        alias_generator=to_camel, extra="forbid", from_attributes=True, validate_by_name=True
    )
