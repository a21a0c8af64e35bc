use std::sync::Arc;

use diesel::prelude::*;
use quick_cache::sync::Cache;
use quick_cache::{OptionsBuilder, Weighter};
use uuid::Uuid;

use super::content::{ElectionContent, load_content};

const CAPACITY_BYTES: u64 = 128 * 1024 * 1024;
const ESTIMATED_ELECTION_COUNT: usize = 256;

/// An election's id and version.
type Key = (Uuid, i32);

#[derive(Clone)]
struct ContentWeighter {
    /// The cache admits no entry near its capacity, and each ballot would then load the election.
    max_weight: u64,
}

impl Weighter<Key, Arc<ElectionContent>> for ContentWeighter {
    fn weight(&self, _: &Key, content: &Arc<ElectionContent>) -> u64 {
        (content.estimate_bytes() as u64).min(self.max_weight)
    }
}

/// Keyed by election id and version, so an entry is never stale on any instance.
pub struct ContentCache(Cache<Key, Arc<ElectionContent>, ContentWeighter>);

impl ContentCache {
    pub fn new() -> anyhow::Result<Self> {
        Self::with_capacity(CAPACITY_BYTES)
    }

    fn with_capacity(capacity_bytes: u64) -> anyhow::Result<Self> {
        let options = OptionsBuilder::new()
            // An entry must fit in its shard.
            .shards(1)
            .estimated_items_capacity(ESTIMATED_ELECTION_COUNT)
            .weight_capacity(capacity_bytes)
            .build()?;
        let weighter = ContentWeighter {
            max_weight: capacity_bytes / 2,
        };
        Ok(Self(Cache::with_options(
            options,
            weighter,
            Default::default(),
            Default::default(),
        )))
    }

    /// `version` must be committed, or a rollback would leave its content in the cache.
    pub fn load(
        &self,
        connection: &mut PgConnection,
        election_id: Uuid,
        version: i32,
    ) -> QueryResult<Arc<ElectionContent>> {
        self.get_or_load((election_id, version), || {
            load_content(connection, election_id)
        })
    }

    fn get_or_load(
        &self,
        (election_id, version): Key,
        load: impl FnOnce() -> QueryResult<ElectionContent>,
    ) -> QueryResult<Arc<ElectionContent>> {
        self.0.get_or_insert_with(&(election_id, version), || {
            self.0
                .retain(|&(id, cached_version), _| id != election_id || cached_version >= version);
            load().map(Arc::new)
        })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn insert_content(cache: &ContentCache, key: Key, rules_bytes: usize) {
        let content = ElectionContent::new(String::new(), "a".repeat(rules_bytes), Vec::new());
        cache.get_or_load(key, || Ok(content)).unwrap();
    }

    #[test]
    fn drops_the_earlier_versions_of_an_election() {
        let cache = ContentCache::new().unwrap();
        let id = Uuid::new_v4();

        for version in 1..=5 {
            insert_content(&cache, (id, version), 10);
        }

        assert_eq!(cache.0.len(), 1);
    }

    #[test]
    fn holds_no_more_bytes_than_its_capacity() {
        let cache = ContentCache::with_capacity(100_000).unwrap();

        for _ in 0..20 {
            insert_content(&cache, (Uuid::new_v4(), 1), 30_000);
        }

        assert_eq!(cache.0.len(), 3);
    }

    #[test]
    fn keeps_an_election_that_is_larger_than_its_capacity() {
        let cache = ContentCache::with_capacity(100_000).unwrap();
        let key = (Uuid::new_v4(), 1);

        insert_content(&cache, key, 200_000);

        assert!(cache.0.contains_key(&key));
    }
}
