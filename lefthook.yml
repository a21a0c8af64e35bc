pre-commit:
  parallel: true
  jobs:
    - name: eslint
      glob: "*.{js,mjs,ts,tsx}"
      run: npx eslint --max-warnings 0 --no-warn-ignored {staged_files}

    - name: prettier
      run: npx prettier --check --ignore-unknown {staged_files}

    - name: rustfmt
      glob: "*.rs"
      run: cargo fmt --check --manifest-path server/Cargo.toml
