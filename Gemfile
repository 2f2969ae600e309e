source 'https://rubygems.org'

ruby '>= 2.6.10'

# The version ranges are those that React Native 0.86 supports.
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'concurrent-ruby', '< 1.3.4'
gem 'xcodeproj', '< 1.26.0'

# CocoaPods needs these gems, which Ruby 3.4 removed from the standard library.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
