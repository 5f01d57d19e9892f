"""The rules that gifts and notes share: idempotency, friendship and daily caps."""
