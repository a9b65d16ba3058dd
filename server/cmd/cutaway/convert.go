package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/spf13/pflag"

	"cutaway/server/internal/cadpkg"
	"cutaway/server/internal/convert"
	"cutaway/server/internal/toolchain"
	"cutaway/server/internal/warning"
)

const convertUsage = "usage: cutaway convert INPUT OUTPUT.cadpkg [--root NAME]"

// runConvert converts one file without a database. The text of a conversion error starts with its code.
func runConvert(ctx context.Context, args []string) error {
	flags := pflag.NewFlagSet("convert", pflag.ContinueOnError)
	rootPath := flags.String("root", "", "name of the root file inside a ZIP")
	if err := flags.Parse(args); err != nil {
		return fmt.Errorf("%w\n%s", err, convertUsage)
	}
	// Requiring the extension keeps swapped arguments from overwriting the source file.
	if flags.NArg() != 2 || filepath.Ext(flags.Arg(1)) != ".cadpkg" {
		return errors.New(convertUsage)
	}
	request := convert.Request{
		InputPath:  flags.Arg(0),
		OutputPath: flags.Arg(1),
		RootPath:   *rootPath,
		Tools:      toolchain.Discover(cmp.Or(os.Getenv("ADAPTERS_DIR"), toolchain.FindDefaultAdaptersDirectory())),
	}
	result, err := convert.Run(ctx, request)
	if err != nil {
		return err
	}
	for _, entry := range result.Warnings {
		fmt.Fprintf(os.Stderr, "warning: %s: %s\n", entry.Code, entry.Detail)
	}
	fmt.Printf("%s: %s\n", request.OutputPath, formatSummary(result))
	return nil
}

func formatSummary(result convert.Result) string {
	if result.Dimension == cadpkg.Dimension2D {
		return warning.FormatCount(result.SheetCount, "sheet", "sheets")
	}
	return warning.FormatCount(result.ComponentCount, "component", "components") + ", " +
		warning.FormatCount(result.TriangleCount, "triangle", "triangles")
}
