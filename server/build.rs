fn main() {
    // `embed_migrations!` cannot tell Cargo which files it reads.
    println!("cargo:rerun-if-changed=migrations");
}
