from collections import Counter
from dataclasses import dataclass, field
from pathlib import Path

from twoply_server.toilets.osm.extract import Extract, ExtractError, read_extract
from twoply_server.toilets.osm.tags import SkipReason, parse_place
from twoply_server.toilets.place import Place

CLOSURE_REASONS = {SkipReason.DISUSED, SkipReason.NOT_PUBLIC}


@dataclass
class ImportBatch:
    """The merged content of extracts. The last record of an id wins."""

    places: dict[str, Place] = field(default_factory=dict)
    # Ids that are disused or not public, which an earlier import may have stored.
    closed_ids: set[str] = field(default_factory=set)
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)
    record_count: int = 0
    superseded_count: int = 0

    def add_extract(self, path: Path) -> Extract:
        """Merge the extract at `path`. Raise `ExtractError` if it has no usable record."""
        extract = read_extract(path)
        has_place = False
        skip_counts: Counter[SkipReason] = Counter()
        for element in extract.elements:
            result = parse_place(element)
            if isinstance(result, Place):
                self._discard_record(result.id)
                self.places[result.id] = result
                has_place = True
                continue
            skip_counts[result] += 1
            if result in CLOSURE_REASONS and element.id is not None:
                self._discard_record(element.id)
                self.closed_ids.add(element.id)
        has_only_closures = skip_counts and skip_counts.keys() <= CLOSURE_REASONS
        if not (has_place or has_only_closures):
            raise ExtractError(
                path,
                "has no amenity=toilets record with an OpenStreetMap id and numeric coordinates",
            )
        self.skip_counts += skip_counts
        self.record_count += len(extract.elements)
        return extract

    def _discard_record(self, place_id: str) -> None:
        self.closed_ids.discard(place_id)
        if self.places.pop(place_id, None):
            self.superseded_count += 1
